import { shareLink } from '@otn/domain';
import QRCode from 'qrcode';

export const shareQrSvg = (permitId: string, code: string) =>
  QRCode.toString(shareLink(permitId, code), { type: 'svg' });

export const shareQrPng = (permitId: string, code: string) =>
  QRCode.toBuffer(shareLink(permitId, code), { scale: 12, margin: 0 });
