import {
  drivingTimeSchema,
  FEASTS,
  TIMED_ROADS,
  weekdayName,
  type DrivingTime,
  type Season,
} from '@otn/domain';
import { parseClockTime, parseDates, typedDates } from '@otn/domain/proposing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Choice, Row, Stack, Text, Toggle } from '@/components/ui';
import { useFormat } from '@/i18n';
import { EntryField } from './EntryField';
import { Select } from './Select';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const toggled = <Item,>(items: readonly Item[], item: Item) =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item];

interface Props {
  rule: DrivingTime;
  onChange: (rule: DrivingTime) => void;
}

export function DrivingTimeFields({ rule, onChange }: Props) {
  const { t } = useTranslation(['ruleEditor', 'rules']);
  const { locale } = useFormat();
  const { seasons = [], toDay, holidays } = rule;
  const [isOpen, setOpen] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const feasts = seasons.filter((season) => typeof season === 'string');
  const dates = seasons.filter((season) => typeof season !== 'string');

  /** False if the change would make no rule, such as one without any day. */
  function set(change: Partial<DrivingTime>): boolean {
    const { success, data } = drivingTimeSchema.safeParse({ ...rule, ...change });
    if (success) onChange(data);
    return success;
  }
  const setSeasons = (all: Season[]) => set({ seasons: all.length > 0 ? all : undefined });

  if (!isOpen)
    return (
      <Button
        compact
        variant="soft"
        icon="create-outline"
        label={t('times.change')}
        onPress={() => setOpen(true)}
      />
    );
  return (
    <Stack gap="sm">
      <Choice
        label={t('kind.drivingTime')}
        options={drivingTimeSchema.shape.mode.options.map((value) => ({
          value,
          label: t(`times.${value}`),
        }))}
        value={rule.mode}
        onChange={(mode) => set({ mode })}
      />
      <Text variant="smallStrong">{t('times.days')}</Text>
      <Row wrap gap="xs" role="group" aria-label={t('times.days')}>
        {WEEKDAYS.map((day) => (
          <Button
            key={day}
            compact
            role="checkbox"
            aria-checked={rule.days.includes(day)}
            variant={rule.days.includes(day) ? 'primary' : 'secondary'}
            label={weekdayName(locale, day)}
            style={{ width: '24%' }}
            onPress={() => set({ days: toggled(rule.days, day).sort() })}
          />
        ))}
      </Row>
      <Row style={{ alignItems: 'flex-start' }}>
        {(['from', 'to'] as const).map((end) => (
          <EntryField
            key={end}
            label={t(`times.${end}`)}
            style={{ flex: 1 }}
            value={rule[end]}
            take={(text) =>
              set({ [end]: parseClockTime(text) }) ? undefined : t('times.timeError')
            }
          />
        ))}
      </Row>
      <Select
        label={t('times.roads')}
        options={TIMED_ROADS.map((value) => ({ value, label: t(`times.on.${value}`) }))}
        value={rule.roads}
        onChange={(roads) => set({ roads })}
      />
      {showsAll || toDay || holidays || seasons.length > 0 ? (
        <>
          <Select
            label={t('times.ends')}
            options={[
              { value: '', label: t('times.endsDaily') },
              ...WEEKDAYS.map((day) => ({
                value: String(day),
                label: t('times.endsOn', { day: weekdayName(locale, day) }),
              })),
            ]}
            value={String(toDay ?? '')}
            onChange={(day) => set({ toDay: Number(day) || undefined })}
          />
          <Select
            label={t('times.holidays')}
            options={(['byWeekday', 'also', 'never'] as const).map((value) => ({
              value,
              label: t(`times.holiday.${value}`),
            }))}
            value={holidays ?? 'byWeekday'}
            onChange={(value) => set({ holidays: value === 'byWeekday' ? undefined : value })}
          />
          <EntryField
            label={t('times.dates')}
            placeholder={typedDates([{ from: '07-01', to: '08-31' }])}
            value={typedDates(dates)}
            take={(text) => {
              const typed = parseDates(text);
              return typed && setSeasons([...typed, ...feasts]) ? undefined : t('times.datesError');
            }}
          />
          {FEASTS.map((feast) => (
            <Toggle
              key={feast}
              checkbox
              label={t(`rules:feast.${feast}`)}
              hint={t(`times.feast.${feast}`)}
              value={feasts.includes(feast)}
              onChange={() => setSeasons(toggled(seasons, feast))}
            />
          ))}
        </>
      ) : (
        <Button compact variant="plain" label={t('times.more')} onPress={() => setShowsAll(true)} />
      )}
    </Stack>
  );
}
