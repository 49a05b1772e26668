import {
  INSET,
  PICTOGRAM_GRID,
  pictogramOf,
  WORDS_PICTOGRAM,
  type Rule,
  type Shape,
} from '@otn/domain';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { useFormat } from '@/i18n';
import { useTheme } from '@/theme';
import { useRuleText } from '../hooks/use-rule-text';

const paths = (shapes: Shape[] = []) =>
  shapes.map((shape, index) => <Path key={index} fill="none" {...shape} />);

interface RuleSignProps {
  /** Null where a condition has no rule, so that its words have to be read. */
  rule: Rule | null;
  size?: number;
  /** Its wording stands beside it, so screen readers pass over it. */
  captioned?: boolean;
}

/** A rule as a road sign. */
export function RuleSign({ rule, size = 44, captioned }: RuleSignProps) {
  const { font } = useTheme();
  const { units, locale } = useFormat();
  const textOf = useRuleText();
  const { shapes, inset, figure, unit } = rule ? pictogramOf(rule, locale, units) : WORDS_PICTOGRAM;
  return (
    <View {...(captioned ? { 'aria-hidden': true } : { role: 'img', 'aria-label': textOf(rule) })}>
      <Svg width={size} height={size} viewBox={`0 0 ${PICTOGRAM_GRID} ${PICTOGRAM_GRID}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {paths(shapes)}
          <G transform={`translate(${INSET.x} ${INSET.y}) scale(${INSET.scale})`}>{paths(inset)}</G>
        </G>
        {[figure, unit].map(
          (words) =>
            words && (
              <Text
                key={words.y}
                x={PICTOGRAM_GRID / 2}
                y={words.y}
                textAnchor="middle"
                fontFamily={font.heavy}
                fontSize={words.size}
                fill={words.fill}
              >
                {words.text}
              </Text>
            ),
        )}
      </Svg>
    </View>
  );
}
