// Writes the app's two sounds: `npx tsx scripts/sounds.ts`.
import { writeFileSync } from 'node:fs';

/** Mono, 16 bits. `wave` gives the level from -1 to 1 at a time in seconds. */
function writeWav(name: string, rateHz: number, lengthS: number, wave: (atS: number) => number) {
  const samples = Int16Array.from({ length: rateHz * lengthS }, (_, i) => wave(i / rateHz) * 32767);
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.writeUInt32LE(16, 16); // size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(rateHz, 24);
  header.writeUInt32LE(rateHz * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.writeUInt32LE(samples.byteLength, 40);
  writeFileSync(
    new URL(`../frontend/assets/sounds/${name}.wav`, import.meta.url),
    Buffer.concat([header, Buffer.from(samples.buffer)]),
  );
}

/** Two rising notes, well above the drone of a diesel engine. */
const NOTE_S = 0.2;
writeWav('tone', 16_000, 2 * NOTE_S, (atS) => {
  const pitchHz = atS < NOTE_S ? 880 : 1320;
  const swell = Math.sqrt(Math.abs(Math.sin((Math.PI * atS) / NOTE_S)));
  return 0.8 * swell * Math.sin(2 * Math.PI * pitchHz * atS);
});
writeWav('silence', 8_000, 2, () => 0);
