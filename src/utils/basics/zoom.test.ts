import * as fc from 'fast-check';
import { CENTRE, fitScale, moved } from './zoom';

const frame = { width: 390, height: 700 };
const WHOLE = { ...CENTRE, zoom: 1 };

test('a pinch keeps what is between the fingers there', () => {
  const at = { x: 50, y: -100 };
  expect(
    moved(WHOLE, { factor: 3, from: at, to: at }, { width: 1414, height: 2000 }, frame),
  ).toEqual({ zoom: 3, x: -100, y: 200 });
});

test('no gestures can push the picture out of its frame', () => {
  const side = fc.integer({ min: 1, max: 2000 });
  const offset = fc.integer({ min: -900, max: 900 });
  const point = fc.record({ x: offset, y: offset });
  const gesture = fc.record({ factor: fc.constantFrom(0.1, 0.5, 1, 2, 9), from: point, to: point });
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      fc.array(gesture),
      (picture, gestures) => {
        const { zoom, x, y } = gestures.reduce(
          (at, next) => moved(at, next, picture, frame),
          WHOLE,
        );
        const scale = fitScale(picture, frame) * zoom;
        const inView = (centre, length, room) =>
          Math.min(centre + length / 2, room / 2) - Math.max(centre - length / 2, -room / 2);
        for (const [centre, name] of [
          [x, 'width'],
          [y, 'height'],
        ]) {
          const length = picture[name] * scale;
          expect(inView(centre, length, frame[name])).toBeCloseTo(Math.min(length, frame[name]));
        }
      },
    ),
  );
});
