import type { Condition } from '@otn/domain';
import { baseLanguage, type Phrase } from '@otn/voice';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components/ui';
import { useReadAloud } from '@/features/voice/hooks/use-read-aloud';
import { isLanguage, LANGUAGE_NAMES } from '@/i18n';
import { currentWording } from '@/runtime/speech/current-wording';
import { useAppSelector } from '@/store';
import { useInstalledVoices } from '../hooks/use-device';
import { Check } from './Check';

const RESULTS = {
  untried: 'open',
  playing: 'open',
  ask: 'open',
  heard: 'ready',
  unheard: 'warning',
  failed: 'warning',
  voiceOff: 'warning',
} as const;

const HALF = { flex: 1 };

const namesOf = (codes: string[]) =>
  codes.map((code) => (isLanguage(code) ? LANGUAGE_NAMES[code] : code)).join(', ');

/** The driver's language, then each of the permit's. */
const languagesOf = (own: string, conditions: Condition[]) => [
  ...new Set([own, ...conditions.map(({ language }) => language)].map(baseLanguage)),
];

/** A permit may be in any language, so its own shortest condition gives the sample. */
function sampleIn(language: string, conditions: Condition[]): Phrase {
  const wording = currentWording();
  if (language === baseLanguage(wording.language)) return wording.phrase(wording.t('soundCheck'));
  const [shortest] = conditions
    .filter((condition) => baseLanguage(condition.language) === language)
    .sort((a, b) => a.text.length - b.text.length);
  const [, firstWords] = wording.announcement(shortest!);
  return firstWords!;
}

/** A device reports speech that went to a muted speaker as spoken, so only the driver can pass it. */
export function SoundCheck({ conditions }: { conditions: Condition[] }) {
  const { t, i18n } = useTranslation('drive');
  const isOn = useAppSelector(({ settings }) => settings.voiceOn && settings.volume > 0);
  const languages = languagesOf(i18n.language, conditions);
  const [last, setLast] = useState<{ state: keyof typeof RESULTS; of: string[] }>();
  const note = (state: keyof typeof RESULTS) => setLast({ state, of: languages });
  const { play } = useReadAloud((_, delivery) => note(delivery === 'spoken' ? 'ask' : 'failed'));
  // Another route part, or one that has only now arrived, may bring a language that was not played.
  const isCovered = last && languages.every((language) => last.of.includes(language));
  const state = !isOn ? 'voiceOff' : isCovered ? last.state : 'untried';

  function playCheck() {
    note('playing');
    play([{ id: 'check', phrases: languages.map((language) => sampleIn(language, conditions)) }]);
  }

  return (
    <Check
      icon="volume-high"
      title={t('depart.sound.title')}
      text={t(`depart.sound.${state}`, { languages: namesOf(languages) })}
      result={RESULTS[state]}
    >
      {state === 'ask' ? (
        <Row>
          <Button
            compact
            style={HALF}
            label={t('depart.sound.yes')}
            onPress={() => note('heard')}
          />
          <Button
            compact
            style={HALF}
            variant="secondary"
            label={t('depart.sound.no')}
            onPress={() => note('unheard')}
          />
        </Row>
      ) : (
        <Button
          compact
          variant="soft"
          icon="play"
          label={t('depart.sound.play')}
          onPress={playCheck}
        />
      )}
    </Check>
  );
}

export function VoicesCheck({ conditions }: { conditions: Condition[] }) {
  const { t, i18n } = useTranslation('drive');
  const { data: installed } = useInstalledVoices();
  const needed = languagesOf(i18n.language, conditions);
  const missing = needed.filter((language) => installed && !installed.has(language));
  return (
    <Check
      icon="language"
      title={t('depart.voices.title')}
      text={
        missing.length > 0
          ? t('depart.voices.missing', { languages: namesOf(missing) })
          : namesOf(needed)
      }
      result={!installed ? 'open' : missing.length > 0 ? 'warning' : 'ready'}
    />
  );
}
