import { pdfLines } from './pdf-lines';
import { statedCover, statedVehicle } from './stated-values';

/** The draft values that a permit's text plainly states, each listed for a person to confirm. */
export async function readPermitPdf(bytes: Uint8Array) {
  const text = (await pdfLines(bytes)).join('\n');
  const cover = statedCover(text);
  const vehicle = statedVehicle(text);
  const unchecked = [
    ...Object.keys(cover).map((field) => `cover.${field}`),
    ...Object.keys(vehicle).map((field) => `vehicle.${field}`),
  ];
  return { cover, vehicle, unchecked, hasText: text !== '' };
}
