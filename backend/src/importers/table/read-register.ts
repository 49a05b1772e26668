import {
  latLonSchema,
  parseAngle,
  parseCoordinates,
  type ConditionColumn,
  type LatLon,
} from '@otn/domain';
import type { Country } from '../../countries/stated-permit.types';
import {
  findKilometre,
  labelKey,
  type KnownStructure,
  type PlaceWords,
  type Roads,
} from '../../geo/roads';
import { Refusal } from '../refusal';
import { columnsOf } from './headings';
import { isSpoilt } from './sheet';
import { sheetsOf } from './sheets';

function statedPosition(cell: (column: ConditionColumn) => string): LatLon | null {
  const stated = { lat: parseAngle(cell('lat'), 'lat'), lon: parseAngle(cell('lon'), 'lon') };
  return latLonSchema.safeParse(stated).data ?? parseCoordinates(cell('coordinates'));
}

function kilometrePosition(roads: Roads, { road, km, kmMayBeLocal }: PlaceWords): LatLon | null {
  if (!road || !km || kmMayBeLocal) return null;
  const [found, other] = findKilometre(roads, labelKey(road.labels[0]!), km[0]!);
  return found?.isSure && !other ? { lat: found.lat, lon: found.lon } : null;
}

/** Reads a table of structure numbers, each with coordinates or with a road and its kilometre. */
export async function readRegister(
  bytes: Buffer,
  codePage: string,
  country: Country,
  roads: Roads,
) {
  const [best] = (await sheetsOf(bytes, codePage))
    .flatMap((sheet) =>
      sheet.top.map((cells, at) => {
        const [columns, places] = [columnsOf(cells), country.placeColumns(cells.map(String))];
        return { sheet, at, columns, places, known: columns.size + places.indexes.length };
      }),
    )
    .filter(({ places }) => places.indexes.length > 0)
    .sort((a, b) => b.known - a.known);
  if (!best) throw new Refusal('noStructureColumn');

  const structures: KnownStructure[] = [];
  const skippedRows: number[] = [];
  for (const [index, row] of best.sheet.rows().entries()) {
    const cells = row.map((cell) => String(cell).normalize('NFKC').trim());
    if (index <= best.at || !cells.some(Boolean)) continue;
    const words = country.readPlaceWords(
      best.places.read(cells.map((cell) => (isSpoilt(cell) ? '' : cell))).placeWords,
    );
    const number = words?.structure?.number;
    const from =
      number &&
      (statedPosition((column) => cells[best.columns.get(column) ?? -1] ?? '') ??
        kilometrePosition(roads, words));
    if (from) structures.push({ number, from });
    else skippedRows.push(index + 1);
  }
  if (structures.length === 0) throw new Refusal('noStructures');
  return { structures, skippedRows };
}
