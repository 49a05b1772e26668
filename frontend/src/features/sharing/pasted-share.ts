import { parseShareLink } from '@otn/domain';

/** An ID in its three groups and, further on, the code. */
const SHARE_MESSAGE = /\b([a-z\d]{3}-[a-z\d]{3}-[a-z\d]{3})\b\D+(\d{3}\s?\d{3})\b/i;

/** Both values, where what was pasted is the message that Share copies or a QR code's link. */
export function pastedShare(text: string) {
  const [, permitId, code] = SHARE_MESSAGE.exec(text) ?? [];
  return permitId && code ? { permitId, code: code.replace(/\s/, '') } : parseShareLink(text);
}
