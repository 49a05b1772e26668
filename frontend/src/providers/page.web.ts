import { nanoid } from '@reduxjs/toolkit';
import { i18n } from '@/i18n/instance';

export function setUpPage() {
  // Over plain HTTP a browser makes no UUIDs, and nothing could be added. Any unique ID will do.
  crypto.randomUUID ??= nanoid as typeof crypto.randomUUID;
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
  // The worker keeps the whole site, so that it starts with no network. Browsers allow one only
  // over HTTPS and on localhost.
  if (!__DEV__) void navigator.serviceWorker?.register('/service-worker.js');
}
