import fc from 'fast-check';
import { angleOf, pointAt, takeHold, turn } from './dialGeometry';

const amounts = fc.integer({ min: 0, max: 100 });
const angles = fc.integer({ min: -180, max: 180 });
const ON_KNOB = 50;
const ON_SCALE = 85;

test('taking hold of the knob leaves it where it is, and touching the scale sends it there', () => {
  fc.assert(
    fc.property(amounts, angles, fc.integer({ min: 1, max: 99 }), (amount, angle, touched) => {
      expect(takeHold(amount, pointAt(angle, ON_KNOB)).amount).toBe(amount);
      expect(takeHold(amount, pointAt(angleOf(touched), ON_SCALE)).amount).toBeCloseTo(touched);
    }),
    { seed: 270 },
  );
});

test('the amount moves with the finger and never jumps, even round through the gap', () => {
  fc.assert(
    fc.property(amounts, angles, fc.array(fc.integer({ min: -60, max: 60 })), (amount, start, moves) => {
      let [grip, angle] = [takeHold(amount, pointAt(start, ON_KNOB)), start];
      for (const move of moves) {
        const next = turn(grip, pointAt((angle += move), ON_KNOB));
        expect(next.amount).toBeCloseTo(Math.min(100, Math.max(0, grip.amount + move / 2.7)));
        grip = next;
      }
    }),
    { seed: 270 },
  );
});

test('a finger that crosses the centre turns nothing', () => {
  const across = [pointAt(90, 5), pointAt(-90, 5), pointAt(-90, ON_KNOB)];
  expect(across.reduce(turn, takeHold(30, pointAt(90, ON_KNOB))).amount).toBe(30);
});
