import type { ReadingProgress } from '@otn/domain';
import type { ZodType } from 'zod';
import { AppError } from '@/lib/failure';
import { bodyOf, type Answer } from './answers';

/** How far a permit's PDF is on its way to a draft. While it is `sending`, the counts are bytes. */
export type PermitProgress = ReadingProgress | { step: 'sending'; done: number; of: number };

interface Line {
  progress?: ReadingProgress;
  result?: unknown;
  error?: { code: string };
}

const lastLineOf = (text: string) => JSON.parse(text.split('\n').at(-2) ?? '{}') as Line;

/**
 * Makes a request that reads a permit, whose answer is lines of progress and then the result.
 * @param send is given the options to add to its transfer
 */
export async function whileReading<Result>(
  schema: ZodType<Result>,
  send: (options: {
    headers: Record<string, string>;
    onAnswerSoFar: (text: string) => void;
  }) => Promise<Answer>,
  onProgress: (progress: PermitProgress) => void,
): Promise<Result> {
  const { data: answer } = await send({
    headers: { Accept: 'application/x-ndjson' },
    onAnswerSoFar(text) {
      const { progress } = lastLineOf(text);
      if (progress) onProgress(progress);
    },
  });
  // An answer of one line is JSON, and arrives parsed.
  const { result, error } = typeof answer === 'string' ? lastLineOf(answer) : (answer as Line);
  if (!result) throw new AppError(error?.code ?? 'offline');
  return bodyOf(schema, { data: result });
}
