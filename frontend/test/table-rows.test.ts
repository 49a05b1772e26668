import { emptyDraft, FIRST_PART, routeAlong } from '@otn/domain';
import { rowsOnParts } from '@/features/editor/services/table-rows';

const route = routeAlong([
  { lat: 49.5, lon: 11 },
  { lat: 49.52, lon: 11 },
]);
const parts = [{ ...emptyDraft().parts[0], route }];
const take = (rows: object[], conditions: any[] = []) =>
  rowsOnParts(
    rows.map((values, index): any => ({
      row: index + 1,
      text: 'Langsam',
      category: 'other',
      general: false,
      problems: [],
      ...values,
    })),
    { parts, conditions },
    { partId: FIRST_PART.id, language: 'de' },
    async (_, words) => words.map(() => ({ problem: 'notOnLine' })),
  );

test('a row that is pasted twice makes one condition', async () => {
  const rows = [
    { chainageM: 500 },
    { chainageM: 500 },
    { chainageM: 900 },
    { general: true },
    {},
    {},
  ];
  const first = await take(rows);
  expect(first.filter(({ isRepeat }) => isRepeat)).toEqual([
    { row: 2, problems: [], isRepeat: true },
  ]);
  const again = await take(
    rows,
    first.flatMap(({ condition }) => condition ?? []),
  );
  expect(again.filter(({ condition }) => condition).map(({ row }) => row)).toEqual([5, 6]);
});

test('a row without a place says why', async () => {
  const rows = await take([{}, { placeWords: 'A99 km 1' }, { chainageM: 500, endChainageM: 500 }]);
  expect(rows.map(({ unplaced }) => unplaced)).toEqual(['noPlace', 'notFound', undefined]);
});
