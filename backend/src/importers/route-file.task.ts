import { toJson } from '../json-bytes';
import { readRouteFile } from './route/read-route-file';

/** Answers with JSON, so that the main thread never has to handle 400,000 points. */
export const read = (bytes: Uint8Array) => toJson(readRouteFile(Buffer.from(bytes)));
