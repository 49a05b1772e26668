import { LIMITS, type LatLon, type Place } from '@otn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { Icon, Notice, Stack, Text, TextField } from '@/components/ui';
import { Touchable } from '@/components/ui/Touchable';
import { useErrorText } from '@/i18n';
import { failureOf } from '@/lib/failure';
import { makeStyles, useTheme } from '@/theme';
import { useMissingHouse } from '../hooks/use-missing-house';
import { usePlaceSearch } from '../hooks/use-place-search';

interface PlaceSearchProps {
  label: string;
  hideLabel?: boolean;
  onSelect: (place: Place) => void;
  /** Of equally good matches, the nearest comes first. */
  near?: LatLon | null;
  autoFocus?: boolean;
}

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Arrow keys move through the matches, Enter takes one, and Escape clears the field. */
export function PlaceSearch({ onSelect, near, ...field }: PlaceSearchProps) {
  const { t } = useTranslation('map', { keyPrefix: 'search' });
  const styles = useStyles();
  const { colors } = useTheme();
  const errorText = useErrorText();
  const [text, setText] = useState('');
  const [marked, setMarked] = useState(0);
  const missingHouse = useMissingHouse();
  // Enter takes a match unseen, so its warning stays until the next search.
  const [chosen, setChosen] = useState<Place>();
  const warning = missingHouse(chosen);
  const { places, isBusy, isEmpty, error, findBest } = usePlaceSearch(text, near);

  const type = (typed: string) => {
    setText(typed);
    setMarked(0);
    setChosen(undefined);
  };
  const choose = (place: Place | undefined) => {
    if (!place) return;
    type('');
    setChosen(place);
    onSelect(place);
  };

  return (
    <Stack gap="sm">
      <TextField
        {...field}
        icon="search"
        placeholder={t('placeholder')}
        value={text}
        maxLength={LIMITS.lineChars}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        submitBehavior="submit"
        blurOnSubmit={false}
        trailing={isBusy && <ActivityIndicator color={colors.accent} aria-label={t('busy')} />}
        onChangeText={type}
        onSubmitEditing={async () => choose(marked > 0 ? places[marked] : await findBest())}
        onKeyPress={(event) => {
          const { key } = event.nativeEvent;
          if (key === 'Escape') type('');
          const step = STEPS[key];
          if (!step || places.length === 0) return;
          event.preventDefault();
          setMarked((marked + step + places.length) % places.length);
        }}
      />
      {places.length > 0 && (
        <ScrollView style={styles.list} keyboardShouldPersistTaps="handled" nestedScrollEnabled>
          {places.map((place, index) => {
            const [name, ...area] = place.label.split(/, (?!-?\d+\.\d+$)/);
            const missing = missingHouse(place);
            return (
              <Touchable
                key={`${place.label}${place.lat}`}
                aria-label={missing ? `${place.label}. ${missing}` : place.label}
                onPress={() => choose(place)}
                style={[styles.row, index === marked && styles.marked]}
              >
                <Icon name="location-outline" size={20} tone="accent" />
                <Text numberOfLines={missing ? undefined : 2}>
                  <Text variant="strong">{name}</Text>
                  {area.length > 0 && <Text variant="small">{`, ${area.join(', ')}`}</Text>}
                  {missing ? <Text variant="small" tone="warning">{`\n${missing}`}</Text> : null}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
      )}
      {warning ? <Notice tone="warning" title={chosen?.label} text={warning} /> : null}
      {isEmpty && <Notice tone="neutral" text={t('nothing')} />}
      {error && (
        <Notice
          tone="warning"
          text={failureOf(error).code === 'offline' ? t('offline') : errorText(error)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  list: {
    flexGrow: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  marked: { backgroundColor: colors.accentSoft },
}));
