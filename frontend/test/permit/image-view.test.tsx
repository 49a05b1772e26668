import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import ImageView from '@/features/documents/components/ImageView';

jest.mock('@/features/documents/components/Unreadable', () => ({}));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'Root' }));
jest.mock('react-native-zoom-toolkit', () => ({ ResumableZoom: 'Zoom' }));

it('decodes a photo sharp enough to zoom, and within the 100 MB that Android can draw', () => {
  render(<ImageView uri="file:///a.jpg" label="Photo" />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  const { width, height, transform } = screen.getByTestId('image-canvas').props.style;
  expect(height * PixelRatio.get()).toBe(4096);
  expect(width * transform[0].scale).toBeCloseTo(400);
  expect(screen.getByLabelText('Photo').props.allowDownscaling).toBeUndefined();
});
