import { Link, type Href } from 'expo-router';
import { Text } from '@/components/ui';
import { makeStyles } from '@/theme';

export function BackLink({ href, label }: { href: Href; label: string }) {
  const styles = useStyles();
  return (
    <Link href={href} push style={styles.link}>
      <Text variant="label" tone="accent">
        {`← ${label}`}
      </Text>
    </Link>
  );
}

const useStyles = makeStyles(({ space }) => ({
  link: { alignSelf: 'flex-start', paddingVertical: space.lg, marginTop: -space.lg },
}));
