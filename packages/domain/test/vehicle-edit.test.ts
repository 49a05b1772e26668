import { expect, test } from 'vitest';
import { carriedEdit } from '../src';

const vehicle = (heightM: number, front = 10, rear = 20) => ({
  ...{ lengthM: 20, widthM: 3, heightM, totalWeightT: front + rear },
  axles: [
    { index: 0, loadT: front, spacingToNextM: 4 },
    { index: 1, loadT: rear, spacingToNextM: null },
  ],
});
const approved = vehicle(4.2);

test.each([
  ['a raised height', vehicle(4.2, 12, 18), vehicle(4.45), vehicle(4.45, 12, 18)],
  ['a lowered height', vehicle(4.2, 12, 18), vehicle(4), vehicle(4, 12, 18)],
  ['a height above the one entered', vehicle(4.3), vehicle(4.45), null],
  ['a height below the one entered', vehicle(4.5), vehicle(4.45), vehicle(4.5)],
  ['a new weight', vehicle(4.3, 12, 18), vehicle(4.2, 15, 25), vehicle(4.3, 15, 25)],
  ['the same vehicle', vehicle(4.1, 12, 18), approved, vehicle(4.1, 12, 18)],
  ['what the driver entered', vehicle(4.3, 12, 18), vehicle(4.3, 12, 18), null],
])("a driver's edit after a revision with %s", (_, edit, revised, expected) => {
  expect(carriedEdit(edit, approved, revised)).toEqual(expected);
});
