import type { ManeuverKind } from '@otn/domain';
import Svg, { G, Path } from 'react-native-svg';

/** On a grid of 24: the way to take, and faintly the one not to. A left turn is the mirror image. */
const SLIGHT = ['M8 22v-8L18 4M11 4h7v7'];
const TURN = ['M5 22v-9a4 4 0 0 1 4-4h11M15 4l5 5-5 5'];
const SHARP = ['M6 22V4l13 13M19 10v7h-7'];
const KEEP = ['M12 22v-8l8-9M14 4.5h6.5V11', 'M12 14 4 5'];
const BRANCH = ['M7 22v-4L20 5M13.5 5H20v6.5', 'M7 18V2'];
const ARROWS: Record<ManeuverKind, string[]> = {
  straight: ['M12 22V3M6 9l6-6 6 6'],
  slightLeft: SLIGHT,
  slightRight: SLIGHT,
  left: TURN,
  right: TURN,
  sharpLeft: SHARP,
  sharpRight: SHARP,
  keepLeft: KEEP,
  keepRight: KEEP,
  rampLeft: BRANCH,
  rampRight: BRANCH,
  exitLeft: BRANCH,
  exitRight: BRANCH,
  uTurn: ['M19 22V9a5.5 5.5 0 0 0-11 0v9M3.5 14 8 18.5l4.5-4.5'],
  merge: ['M19 22c0-5-7-5-7-11V3M7 8l5-5 5 5', 'M5 22c0-5 7-5 7-11'],
  roundabout: ['M12 22v-4a6.5 6.5 0 1 0-6.3-5M2 10l3.7 4L9.5 10'],
  ferry: ['M3 13h18l-3 6H6zM7 13V8h10v5M12 8V4'],
};

export function Arrow({ kind, size, color }: { kind: ManeuverKind; size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 1 }}>
      <G transform={/left$/i.test(kind) ? 'matrix(-1 0 0 1 24 0)' : undefined}>
        {ARROWS[kind].map((line, index) => (
          <Path
            key={line}
            d={line}
            opacity={index === 0 ? 1 : 0.45}
            fill="none"
            stroke={color}
            strokeWidth={2.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </G>
    </Svg>
  );
}
