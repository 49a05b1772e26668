import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState, ErrorState, Loading, Notice, Screen, Stack, TextField } from '@/components/ui';
import { OutboxNotice } from '@/features/outbox/components/OutboxNotice';
import { BackToTripButton } from '@/features/trip/components/BackToTripButton';
import { useErrorText } from '@/i18n';
import { failureOf } from '@/lib/failure';
import { useAppSelector } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { makeStyles } from '@/theme';
import { AddButtons, AddTiles } from '../components/AddActions';
import { OfficeLink } from '../components/OfficeLink';
import { PermitCard } from '../components/PermitCard';
import { usePermitList } from '../hooks/use-permit-list';

const SEARCH_FROM_PERMITS = 8;

export function HomeScreen() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const errorText = useErrorText();
  const user = useAppSelector((state) => state.account.user);
  const isOnTrip = useAppSelector((state) => !!selectRunningTrip(state));
  const [search, setSearch] = useState('');
  const [isPulled, setPulled] = useState(false);
  const { permits, storedCount, isLoaded, error, refresh } = usePermitList(search);

  const header = (
    <Stack>
      {isOnTrip && <BackToTripButton />}
      {error && isLoaded && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          text={failureOf(error).code === 'offline' ? t('offline') : errorText(error)}
        />
      )}
      <OutboxNotice />
      {storedCount > 0 && <AddTiles />}
      {storedCount >= SEARCH_FROM_PERMITS && (
        <TextField
          hideLabel
          icon="search"
          label={t('search')}
          placeholder={t('search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </Stack>
  );

  function whenEmpty() {
    if (!isLoaded) return error ? <ErrorState error={error} onRetry={refresh} /> : <Loading />;
    if (storedCount > 0) return <EmptyState icon="search" title={t('noMatch')} />;
    return (
      <EmptyState icon="documents" title={t('empty.title')} text={t('empty.text')}>
        <AddButtons />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t('title')}
      eyebrow={user?.name || user?.email}
      actions={<OfficeLink />}
      scroll={false}
      edges={['top', 'right']}
    >
      <FlatList
        data={permits}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PermitCard permit={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={whenEmpty()}
        refreshing={isPulled}
        onRefresh={() => {
          setPulled(true);
          void refresh().finally(() => setPulled(false));
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { flexGrow: 1, gap: space.md, paddingBottom: space.lg },
}));
