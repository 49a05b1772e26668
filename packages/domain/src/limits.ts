const MB = 1024 * 1024;

/** Sizes above real use. The server refuses anything past them. */
export const LIMITS = {
  documentBytes: 100 * MB,
  /** Also the most that a KMZ or xlsx file may unpack to. */
  routeFileBytes: 50 * MB,
  parts: 50,
  partLabelChars: 20,
  /** Of all parts together. */
  routePoints: 200_000,
  viaPoints: 1_000,
  /** Roads and junctions in one route's text. */
  routeItems: 400,
  conditions: 5_000,
  conditionChars: 4_000,
  /** Of one condition. */
  rules: 40,
  notesChars: 10_000,
  lineChars: 300,
  /** The marks on the PDF for one thing that was read from it. */
  sourceBoxes: 50,
  axles: 100,
  contacts: 100,
  documents: 200,
  /** A trip with the most conditions that a permit may hold has about a third of this. */
  tripEvents: 100_000,
  tripEventsPerRecord: 2_000,
} as const;
