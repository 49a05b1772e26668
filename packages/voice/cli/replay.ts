import { prepareRoute, replaySteps } from '@otn/guidance';
import english from '../locales/en.json';
import { wordingFor } from '../src';
import { listen } from '../src/model';
import { InputError, readBundle, readTrack } from './read-input';

const USAGE = 'Usage: npm run -s replay -- BUNDLE.json TRACK.jsonl|TRACK.gpx...';

function replay(bundleFile: string, trackFiles: string[]): void {
  const bundle = readBundle(bundleFile);
  // Every file is read first, so that a bad one leaves no partial output.
  const tracks = trackFiles.map((track) => ({ track, fixes: readTrack(track) }));
  const route = prepareRoute(bundle);
  const options = { vehicleLengthM: bundle.vehicleProfile?.lengthM };
  const wording = wordingFor('en', english, 'metric');
  for (const { track, fixes } of tracks) {
    for (const event of listen(route, replaySteps(route, fixes, options), { wording })) {
      console.log(JSON.stringify({ track, ...event }));
    }
  }
}

const [bundleFile, ...trackFiles] = process.argv.slice(2);
if (bundleFile === '--help') console.log(USAGE);
else if (!bundleFile || trackFiles.length === 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  try {
    replay(bundleFile, trackFiles);
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
