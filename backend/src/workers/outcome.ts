import { ApiError } from '../errors';

type Refusal = Pick<ApiError, 'status' | 'code' | 'message' | 'details' | 'cause'>;

/** A result on its way between threads, where a thrown error would keep only its message. */
export type Outcome<Value> = { value: Value } | { refusal: Refusal } | { failure: unknown };

export async function outcomeOf<Value>(work: () => Value): Promise<Outcome<Awaited<Value>>> {
  try {
    return { value: await work() };
  } catch (error) {
    if (!(error instanceof ApiError)) return { failure: error };
    return { refusal: { ...error, message: error.message, cause: error.cause } };
  }
}

export function valueOf<Value>(outcome: Outcome<Value>): Value {
  if ('value' in outcome) return outcome.value;
  if ('failure' in outcome) throw outcome.failure;
  const { status, code, message, details, cause } = outcome.refusal;
  throw Object.assign(new ApiError(status, code, message, details), { cause });
}
