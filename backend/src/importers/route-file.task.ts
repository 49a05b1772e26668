import { asTask } from './refusal';
import { readRouteFile } from './route/read-route-file';

/** Answers with JSON text, so that the main thread never has to handle 400,000 points. */
export default asTask((bytes: Uint8Array) => JSON.stringify(readRouteFile(Buffer.from(bytes))));
