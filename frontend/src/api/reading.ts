import type { ReadingProgress } from '@otn/domain';
import { AppError } from '@/lib/failure';

/** How far a permit's PDF is on its way to a draft. While it is `sending`, the counts are bytes. */
export type PermitProgress = ReadingProgress | { step: 'sending'; done: number; of: number };

interface Line<Result> {
  progress?: ReadingProgress;
  result?: Result;
  error?: { code: string };
}

const lastLineOf = <Result>(text: string): Line<Result> =>
  JSON.parse(text.split('\n').at(-2) ?? '{}') as Line<Result>;

/**
 * Makes a request that reads a permit, whose answer is lines of progress and then the result.
 * @param send is given the options to add to its transfer
 */
export async function whileReading<Result>(
  send: (options: {
    headers: Record<string, string>;
    onAnswerSoFar: (text: string) => void;
  }) => Promise<unknown>,
  onProgress: (progress: PermitProgress) => void,
): Promise<Result> {
  const answer = await send({
    headers: { Accept: 'application/x-ndjson' },
    onAnswerSoFar(text) {
      const { progress } = lastLineOf(text);
      if (progress) onProgress(progress);
    },
  });
  // An answer of one line is JSON, and arrives parsed.
  const { result, error } =
    typeof answer === 'string' ? lastLineOf<Result>(answer) : (answer as Line<Result>);
  if (!result) throw new AppError(error?.code ?? 'offline');
  return result;
}
