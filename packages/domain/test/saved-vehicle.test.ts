import { expect, test } from 'vitest';
import { emptyDraft, emptyPart, withSavedVehicle } from '../src';

const lorry = { lengthM: 20, widthM: 3, heightM: 4, totalWeightT: 60, axles: [] };
const parts = ['a', 'b'].map((id) => emptyPart({ id, label: id, loaded: true }));

test('a saved vehicle does not pass as confirmed from the permit', () => {
  const read = { id: 'read', kind: 'vehicle', partIds: ['a', 'b'], source: [], doubts: [] };
  const draft: any = { ...emptyDraft(), parts, checks: [{ ...read, done: true }] };
  const once = withSavedVehicle(draft, 'b', lorry, 'first');
  expect(once.parts.map(({ vehicle }) => vehicle)).toEqual([{ axles: [] }, lorry]);
  expect(once.checks).toEqual([
    { ...read, partIds: ['a'], done: true },
    { ...read, id: 'first', partIds: ['b'], done: false },
  ]);
  expect(withSavedVehicle(once, 'a', lorry, 'second').checks).toMatchObject([
    { partIds: ['a'], done: false },
    { partIds: ['b'], done: false },
  ]);
});
