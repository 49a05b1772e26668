import type { RouteFile } from '@otn/domain';
import { decodeBuffer } from 'encoding-sniffer';
import { isZip, unpack } from '../archive';
import { Refusal } from '../refusal';
import { Findings } from './findings';
import { readGeoJson } from './geojson';
import { linesToChooseFrom } from './lines';
import { readXml } from './xml';

/** Reads GPX, KML, KMZ or GeoJSON, told apart by content. Links in a file are never followed. */
export function readRouteFile(bytes: Buffer): RouteFile {
  const documents = isZip(bytes) ? [...unpack(bytes, /\.(kml|gpx)$/i).values()] : [bytes];
  if (documents.length === 0) throw new Refusal('noKml');

  const found = new Findings();
  for (const document of documents) {
    const text = decodeBuffer(document, { defaultEncoding: 'utf-8' }).trim();
    if (text.startsWith('<')) readXml(text, found);
    else if (text.startsWith('{')) readGeoJson(text, found);
    else throw new Refusal(text ? 'unknownFormat' : 'noLine');
  }

  const lines = linesToChooseFrom(found.lines);
  if (lines.length === 0) throw new Refusal(found.otherwise);
  return { lines };
}
