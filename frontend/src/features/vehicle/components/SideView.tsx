import type { DraftVehicle } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useTheme } from '@/theme';
import { axleOffsetsM } from '../services/axles';

/** A usual tractor and trailer, in metres. Only length, height and axles are the permit's. */
const SKETCH = { overhang: 1.4, wheel: 0.52, deck: 1.4, cabLength: 2.4, cabHeight: 3.4, load: 3.4 };
const MAX_HEIGHT_PX = 130;
const NUMBERS_HEIGHT_PX = 22;
const NUMBER_WIDTH_PX = 15;

/** The vehicle to scale, with its axles numbered from the front. */
export function SideView({ vehicle }: { vehicle: DraftVehicle }) {
  const { t } = useTranslation('vehicle');
  const { colors, type } = useTheme();
  const [widthPx, setWidthPx] = useState(0);

  const axlesM = axleOffsetsM(vehicle.axles).map((offsetM) => SKETCH.overhang + offsetM);
  const lengthM = Math.max(vehicle.lengthM ?? 16, (axlesM.at(-1) ?? 0) + 1, SKETCH.load + 1);
  const heightM = Math.max(vehicle.heightM ?? 4, SKETCH.cabHeight);
  const scale = Math.min(widthPx / lengthM, MAX_HEIGHT_PX / heightM);
  const groundPx = heightM * scale;
  const leftPx = (widthPx - lengthM * scale) / 2;
  const numbered = axlesM.reduce<{ number: number; x: number }[]>((shown, axleM, index) => {
    const x = leftPx + axleM * scale;
    const hasRoom = x - (shown.at(-1)?.x ?? -Infinity) >= NUMBER_WIDTH_PX;
    return hasRoom ? [...shown, { number: index + 1, x }] : shown;
  }, []);

  return (
    <View
      role="img"
      aria-label={t('sideView')}
      onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={groundPx + NUMBERS_HEIGHT_PX}>
        {/* In metres from the front bumper, and upwards from the road. */}
        <G transform={`translate(${leftPx} ${groundPx}) scale(${scale} ${-scale})`}>
          <Rect
            x={SKETCH.load}
            y={SKETCH.deck}
            width={lengthM - SKETCH.load}
            height={heightM - SKETCH.deck}
            rx={0.2}
            fill={colors.accentSoft}
          />
          <Rect y={SKETCH.deck - 0.4} width={lengthM} height={0.4} rx={0.1} fill={colors.muted} />
          <Path
            d={`M0 0.5V2.1L0.35 ${SKETCH.cabHeight}H${SKETCH.cabLength}V0.5Z`}
            fill={colors.accent}
          />
          <Path d="M0.3 2.1L0.55 3H1.5V2.1Z" fill={colors.card} />
          {axlesM.map((axleM, index) => (
            <G key={index}>
              <Circle cx={axleM} cy={SKETCH.wheel} r={SKETCH.wheel} fill={colors.ink} />
              <Circle cx={axleM} cy={SKETCH.wheel} r={SKETCH.wheel / 2.5} fill={colors.card} />
            </G>
          ))}
        </G>
        <Rect y={groundPx} width="100%" height={1} fill={colors.outline} />
        {numbered.map(({ number, x }) => (
          <Text
            key={number}
            x={x}
            y={groundPx + NUMBERS_HEIGHT_PX - 5}
            textAnchor="middle"
            fontFamily={type.caption.fontFamily}
            fontSize={type.caption.fontSize}
            fill={colors.muted}
          >
            {number}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
