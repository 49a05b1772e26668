import { ErrorState, Loading } from '@/components/ui/States';
import { i18n } from '@/i18n/instance';
import { AppError } from '@/lib/failure';
import { logged } from '@/lib/log';
import { useObservable } from '@/lib/use-observable';
import { failedChunks } from './chunk-loader';

/** After an update, only a new page knows the chunks' names. Offline, a reload would end the app. */
const reloadIfReachable = () =>
  fetch('/', { method: 'HEAD', cache: 'no-store' }).then(
    ({ ok }) => ok && location.reload(),
    logged('reach the server'),
  );

/**
 * Stands in for a screen of the website while its chunk loads. `metro.config.js` puts it in the
 * place of expo-router's own, which is blank.
 * @public
 */
export function SuspenseFallback() {
  const hasFailed = useObservable(failedChunks) > 0;
  // The texts are a chunk too.
  if (!hasFailed || !i18n.language) return <Loading />;
  return <ErrorState error={new AppError('offline')} onRetry={reloadIfReachable} />;
}
