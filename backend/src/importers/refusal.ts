import { ApiError } from '../errors';

const REASONS = {
  tooLarge: 'The file is past a limit',
  unknownFormat: 'The file is not in a format that can be imported',
  incompleteFile: 'The file is incomplete or damaged, and nothing was imported',
  noLine: 'There is no route in this file',
  onlyPlaces: 'There is no route in this file, only places',
  networkLink: 'The file only links to a map elsewhere. Export the route itself as KML',
  noKml: 'There is no KML inside this archive',
  tooManyLines: 'The file holds a network of lines, not a route. Export the one line to drive',
  badCoordinates: 'The coordinates are not WGS84 latitudes and longitudes',
  saveAsXlsx: 'Tables in xls or ods, or with a password, cannot be read. Save it as plain xlsx',
  noTextColumn: 'No column is headed "Text", "Condition" or "Auflage"',
  noRows: 'The table has headings but no rows',
  noStructureColumn: 'No column is headed "Bauwerk" or "Structure"',
  noStructures:
    'No row has a structure number and either coordinates or a road kilometre on the map',
  brokenPdf: 'The PDF is incomplete or damaged',
  encryptedPdf: 'The PDF is locked with a password. Save a copy without one',
} as const;

/** Why a file cannot be imported, in words for whoever sent it. */
export class Refusal extends ApiError {
  constructor(
    override readonly code: keyof typeof REASONS,
    detail?: string,
  ) {
    const message = detail ? `${REASONS[code]}: ${detail}.` : `${REASONS[code]}.`;
    super(code === 'tooLarge' ? 413 : 422, code, message);
  }
}
