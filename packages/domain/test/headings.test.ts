import fc from 'fast-check';
import { expect, it } from 'vitest';
import { angleBetween, turnDeg } from '../src';

it('finds the turn between two headings, across north and beyond a full circle', () => {
  const [heading, turn] = [
    fc.integer({ min: -180, max: 540 }),
    fc.integer({ min: -179, max: 179 }),
  ];
  fc.assert(
    fc.property(heading, turn, (fromDeg, rightDeg) => {
      const toDeg = (fromDeg + rightDeg) % 360;
      expect(turnDeg(fromDeg, toDeg)).toBe(rightDeg);
      expect(angleBetween(toDeg, fromDeg)).toBe(Math.abs(rightDeg));
    }),
  );
});
