import { View } from 'react-native';
import { Card, Fact } from '@/components/ui';
import { useLayout } from '@/theme';

/** Labelled values in as many columns as fit. */
export function Facts({ facts }: { facts: [label: string, value: string | null | undefined][] }) {
  const { isWide } = useLayout();
  return (
    <Card style={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: 20 }}>
      {facts.map(([label, value]) => (
        <View key={label} style={{ width: isWide ? '23%' : '100%', minWidth: 180 }}>
          <Fact label={label} value={value} />
        </View>
      ))}
    </Card>
  );
}
