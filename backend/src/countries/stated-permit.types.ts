import type {
  Contact,
  CoverSheet,
  DraftVehicle,
  PageBox,
  ReadingDoubt,
  RouteText,
} from '@otn/domain';
import type { Line } from '@otn/domain/pages';
import type { PlaceWords, RouteWords } from '../geo/roads';

/** Where something stands in the permit, and why the reader is not sure of it. */
export interface Found {
  lines: Line[];
  doubts: ReadingDoubt[];
}

export interface StatedPart extends Found, RouteText {
  label: string;
  loaded: boolean;
}

export interface StatedCondition extends Found {
  text: string;
  /** Empty for a general condition. */
  placeWords: string;
  /** Labels of route parts. Absent where the permit does not say. */
  parts?: string[];
}

export interface StatedVehicle extends Found {
  vehicle: DraftVehicle;
}

/** What a permit says, in its own words. Each country's reader gives this, and knows no map. */
export interface StatedPermit {
  cover: Found & { values: Partial<CoverSheet> };
  vehicles: Record<'loaded' | 'empty', StatedVehicle>;
  parts: StatedPart[];
  conditions: StatedCondition[];
  /** Text among the conditions that became none. */
  leftovers: { text: string; lines: Line[] }[];
  overlays: Overlay[];
  contacts: (Omit<Contact, 'id'> & { lines: Line[] })[];
}

/** A note that was laid over a page or, without text, a picture that was not read. */
export interface Overlay {
  text?: string;
  box: PageBox;
}

export interface PermitFile {
  lines: Line[];
  overlays: Overlay[];
  attachments: Uint8Array[];
}

/** The columns of a dispatcher's table that name a place or a route part. */
export interface PlaceColumns {
  indexes: number[];
  /** Those of them that name a route part. */
  ofParts: number[];
  read(cells: string[]): Pick<StatedCondition, 'placeWords' | 'parts'>;
}

/** All that differs from one country's permits to another's. */
export interface Country {
  language: string;
  /** A package under `@tesseract.js-data`. */
  ocrModel: string;
  readPermit(file: PermitFile): StatedPermit;
  readRouteWords(text: RouteText): RouteWords;
  readPlaceWords(text: string): PlaceWords | null;
  /** Quick, for the API's own thread. */
  structureNumberIn(text: string): string | undefined;
  placeColumns(headings: string[]): PlaceColumns;
}
