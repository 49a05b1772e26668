import type { Lane, LaneArrow, Maneuver } from '@otn/domain';
import { View } from 'react-native';
import { currentWording } from '@/runtime/speech/current-wording';
import { makeStyles, useTheme } from '@/theme';
import { useScale } from '../hooks/use-scale';
import { Arrow } from './Arrow';

/** A lane without a marking leads straight on. */
const arrowsOf = ({ arrows }: Lane): LaneArrow[] => (arrows.length > 0 ? arrows : ['straight']);

/** The lanes before a turn, as on a gantry. Those to be in are filled, the others only faint. */
export function Lanes({ maneuver }: { maneuver: Maneuver }) {
  const styles = useStyles();
  const { onAccent, accentFill } = useTheme().colors;
  const size = 26 * useScale();
  const advice = currentWording().laneAdvice(maneuver);
  if (!advice) return null;
  return (
    <View testID="lanes" role="img" aria-label={advice} style={styles.row}>
      {maneuver.lanes!.map((lane, index) => (
        <View key={index} style={[styles.lane, lane.follows ? styles.follows : styles.other]}>
          {arrowsOf(lane).map((kind) => (
            <Arrow
              key={kind}
              kind={kind}
              size={size}
              color={lane.follows ? accentFill : onAccent}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { flexDirection: 'row', gap: space.xs },
  lane: { flexDirection: 'row', flexShrink: 1, padding: 3, borderRadius: 6 },
  follows: { backgroundColor: colors.onAccent },
  other: { opacity: 0.55 },
}));
