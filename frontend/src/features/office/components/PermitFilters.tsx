import { PERMIT_STATUSES } from '@otn/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Choice, Stack, TextField } from '@/components/ui';

export const SOON_DAYS = 14;
const TYPING_PAUSE_MS = 250;
const VIEWS = ['all', ...PERMIT_STATUSES, 'expiring', 'archived'] as const;

/** The filters live in the address, so a reload or a bookmark shows the same list. */
export function usePermitFilters() {
  const params = useLocalSearchParams();
  const q = typeof params.q === 'string' ? params.q : '';
  const view = VIEWS.find((name) => name === params.status) ?? 'all';
  const query = {
    q: q.trim() || undefined,
    status: PERMIT_STATUSES.find((status) => status === view),
    archived: view === 'archived' || undefined,
    expiresWithinDays: view === 'expiring' ? SOON_DAYS : undefined,
  };
  return { q, view, query, isFiltered: Object.values(query).some(Boolean) };
}

export function PermitFilters() {
  const { t } = useTranslation(['office', 'common']);
  const { q, view } = usePermitFilters();
  const search = useRef<TextInput>(null);
  // What was typed and is not in the address yet.
  const [typed, setTyped] = useState<string>();
  if (typed === q) setTyped(undefined);

  useEffect(() => {
    if (typed === undefined) return;
    const timer = setTimeout(() => router.setParams({ q: typed || undefined }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  // By its sign, since a German keyboard types it with Shift.
  useHotkeys('/', () => search.current?.focus(), {
    useKey: true,
    ignoreModifiers: true,
    preventDefault: true,
  });

  const labelOf = (name: (typeof VIEWS)[number]) =>
    name === 'all' || name === 'expiring' || name === 'archived'
      ? t(`permits.${name}`)
      : t(`common:status.${name}`);
  return (
    <Stack>
      <TextField
        ref={search}
        hideLabel
        icon="search"
        label={t('permits.search')}
        placeholder={t('permits.searchHint')}
        maxLength={100}
        value={typed ?? q}
        onChangeText={setTyped}
      />
      <Choice
        label={t('permits.status')}
        options={VIEWS.map((value) => ({ value, label: labelOf(value) }))}
        value={view}
        onChange={(status) => router.setParams({ status: status === 'all' ? undefined : status })}
      />
    </Stack>
  );
}
