import { getDialDuration, getDraggedDuration } from '@/utils/dial';

test.each([
  [{ x: 100, y: 0 }, 60],
  [{ x: 0, y: 100 }, 120],
  [{ x: -100, y: 0 }, 180],
  [{ x: 1, y: -100 }, 15],
])('maps the point %j to %i minutes', (point, expectedMin) => {
  expect(getDialDuration(point)).toBe(expectedMin);
});

test.each([
  ['clockwise', { x: 50, y: -100 }, 235, 240],
  ['counterclockwise', { x: -50, y: -100 }, 20, 15],
])(
  'stops at the limit when a drag crosses the top %s',
  (_direction, point, fromMin, expectedMin) => {
    expect(getDraggedDuration(point, fromMin)).toBe(expectedMin);
  },
);
