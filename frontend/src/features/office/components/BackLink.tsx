import { Link, type Href } from 'expo-router';
import { Text } from '@/components/ui';

export function BackLink({ href, label }: { href: Href; label: string }) {
  return (
    <Link href={href} push style={{ alignSelf: 'flex-start', paddingVertical: 14, marginTop: -14 }}>
      <Text variant="label" tone="accent">
        {`← ${label}`}
      </Text>
    </Link>
  );
}
