import { Image } from 'expo-image';
import { useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { Unreadable } from './Unreadable';

/** Android ends the app on a bitmap over 100 MB, which a 50-megapixel photo is twice over. */
const SHARPEST_PX = 4096;

interface Size {
  width: number;
  height: number;
}

/** An image is decoded at its view's size. A larger view, scaled back, keeps small print sharp. */
function enlarged({ width, height }: Size) {
  const factor = SHARPEST_PX / (PixelRatio.get() * Math.max(width, height, 1));
  return { width: width * factor, height: height * factor, transform: [{ scale: 1 / factor }] };
}

/** The only user of the gesture and animation libraries, so it is loaded on demand. */
export default function ImageView({ uri, label }: { uri: string; label: string }) {
  const [size, setSize] = useState<Size>();
  const [hasFailed, setFailed] = useState(false);

  if (hasFailed) return <Unreadable onRetry={() => setFailed(false)} />;
  return (
    <GestureHandlerRootView
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <ResumableZoom maxScale={6}>
          <View style={[size, { alignItems: 'center', justifyContent: 'center' }]}>
            <View testID="image-canvas" style={enlarged(size)}>
              <Image
                source={{ uri }}
                accessibilityLabel={label}
                contentFit="contain"
                // No copy may outlive a sign-out.
                cachePolicy="none"
                onError={() => setFailed(true)}
                style={{ flex: 1 }}
              />
            </View>
          </View>
        </ResumableZoom>
      )}
    </GestureHandlerRootView>
  );
}
