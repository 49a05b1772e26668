import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useObservable } from '@/lib/use-observable';
import { wasAway } from '@/runtime/positions/absence';
import { needsTap } from '@/runtime/speech/first-tap';
import { Banner } from './Banner';

/** What only a browser does to guidance: it stops a hidden page, and silences an untouched one. */
export function BrowserBanners() {
  const { t } = useTranslation('browser');
  const isSilent = useObservable(needsTap);
  const away = useObservable(wasAway);
  return (
    <>
      {isSilent && <Banner tone="warning" icon="volume-mute" title={t('tapForSound')} />}
      {away && (
        <Banner
          testID="absence-banner"
          tone="warning"
          icon="eye-off"
          title={t('absence.title')}
          text={t('absence.text')}
        >
          <Button
            variant="secondary"
            label={t('absence.seen')}
            onPress={() => wasAway.set(false)}
          />
        </Banner>
      )}
    </>
  );
}
