import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { AppError } from '@/lib/failure';
import { uploadBodyOf } from '@/lib/files';
import { setAlarm } from '@/lib/scheduler';
import type { Answer } from './answers';
import { api, TIMEOUT_MS } from './client';

interface TransferOptions extends AxiosRequestConfig {
  /** For an answer that the server has to work on first. */
  silenceMs?: number;
  onProgress?: (bytes: number, totalBytes: number | undefined) => void;
  /** For an answer that is sent piece by piece. */
  onAnswerSoFar?: (text: string) => void;
}

/** A request that may take any time, and fails only when nothing moves. */
export async function transfer(options: TransferOptions): Promise<Answer> {
  const { silenceMs = TIMEOUT_MS, onProgress, onAnswerSoFar, ...config } = options;
  const silence = new AbortController();
  const awaitProgress = () => setAlarm(silenceMs, () => silence.abort());
  let cancelAlarm = awaitProgress();
  function noteProgress({ loaded, total }: AxiosProgressEvent, isWatched: boolean) {
    cancelAlarm();
    cancelAlarm = awaitProgress();
    if (isWatched) onProgress?.(loaded, total);
  }
  const isUpload = config.data !== undefined;
  try {
    return await api.request({
      ...config,
      timeout: 0,
      signal: silence.signal,
      onUploadProgress: (event) => noteProgress(event, isUpload),
      onDownloadProgress(event) {
        noteProgress(event, !isUpload);
        onAnswerSoFar?.((event.event.target as XMLHttpRequest).responseText);
      },
    });
  } catch (error) {
    throw silence.signal.aborted ? new AppError('offline', { cause: error }) : error;
  } finally {
    cancelAlarm();
  }
}

/** Sends a file's bytes as the body, without passing them through JavaScript. */
export async function upload(
  options: TransferOptions & { uri: string; mimeType: string },
): Promise<Answer> {
  const { uri, mimeType, ...rest } = options;
  return transfer({
    // The server stores and reads a large file before it answers.
    silenceMs: 4 * TIMEOUT_MS,
    ...rest,
    data: await uploadBodyOf(uri),
    headers: { ...rest.headers, 'Content-Type': mimeType },
    transformRequest: (body: unknown) => body,
  });
}
