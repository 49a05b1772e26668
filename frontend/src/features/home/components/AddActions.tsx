import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconChip, Row, Text } from '@/components/ui';
import { makeStyles, useLayout } from '@/theme';

/** From this window width, a tile holds its icon and its words side by side. */
const ROOMY_FROM_PX = 960;

const ACTIONS = [
  { name: 'addShared', icon: 'keypad', href: '/add-shared' },
  { name: 'scan', icon: 'qr-code', href: '/scan' },
  { name: 'upload', icon: 'cloud-upload', href: '/upload' },
] as const;

/** The ways to add a permit, side by side over the list. */
export function AddTiles() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const isRoomy = useLayout().width >= ROOMY_FROM_PX;
  return (
    <Row gap="sm" style={styles.tiles}>
      {ACTIONS.map(({ name, icon, href }) => (
        <Card
          key={name}
          onPress={() => router.push(href)}
          style={[styles.tile, isRoomy && styles.wide]}
        >
          <IconChip name={icon} size={40} />
          <Text variant={isRoomy ? 'smallStrong' : 'caption'} centred={!isRoomy}>
            {t(name)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

/** The same ways, as all there is to do on an empty Home. */
export function AddButtons() {
  const { t } = useTranslation('home');
  return ACTIONS.map(({ name, icon, href }, index) => (
    <Button
      key={name}
      variant={index === 0 ? 'primary' : 'secondary'}
      icon={icon}
      label={t(name)}
      onPress={() => router.push(href)}
    />
  ));
}

const useStyles = makeStyles(({ space }) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingHorizontal: space.xs,
  },
  wide: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
}));
