import './support/like-hermes';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppProviders } from '@/providers/AppProviders';
import { Startup } from '@/providers/Startup';

jest.mock('@/lib/files', () => ({ keepOutOfBackups: async () => {} }));
jest.mock('@/config/env', () => ({ SERVER_URL: '' }));

test.each([
  ['', /built without a server address/],
  ['permits.example', /built without a server address/],
  ['https://permits.example', 'The app'],
])('a phone build with the server address "%s" shows %s', async (address, shown) => {
  require('@/config/env').SERVER_URL = address;
  render(
    <AppProviders>
      <Startup>
        <Text>The app</Text>
      </Startup>
    </AppProviders>,
  );
  expect(await screen.findByText(shown, {}, { timeout: 30_000 })).toBeTruthy();
});
