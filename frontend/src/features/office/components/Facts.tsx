import { View } from 'react-native';
import { Card, Fact } from '@/components/ui';

/** Labelled values in as many columns as fit. */
export function Facts({ facts }: { facts: [label: string, value: string | null | undefined][] }) {
  return (
    <Card style={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: 20 }}>
      {facts.map(([label, value]) => (
        <View key={label} style={{ width: '23%', minWidth: 180 }}>
          <Fact label={label} value={value} />
        </View>
      ))}
    </Card>
  );
}
