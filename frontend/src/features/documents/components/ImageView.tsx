import { Image } from 'expo-image';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { Unreadable } from './Unreadable';

/** The only user of the gesture and animation libraries, so it is loaded on demand. */
export default function ImageView({ uri, label }: { uri: string; label: string }) {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [hasFailed, setFailed] = useState(false);

  if (hasFailed) return <Unreadable />;
  return (
    <GestureHandlerRootView
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <ResumableZoom maxScale={6}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="contain"
            // Small print has to stay sharp when zoomed, and no copy may outlive a sign-out.
            allowDownscaling={false}
            cachePolicy="none"
            onError={() => setFailed(true)}
            style={size}
          />
        </ResumableZoom>
      )}
    </GestureHandlerRootView>
  );
}
