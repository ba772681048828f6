import { getPyramidRows } from '@/utils/pyramid';

test.each([
  [1, [1]],
  [2, [1, 1]],
  [3, [1, 2]],
  [7, [1, 2, 3, 1]],
  [50, [1, 2, 3, 4, 5, 6, 6, 6, 6, 6, 5]],
])('splits %i items into rows of %j', (itemCount, expectedLengths) => {
  const rows = getPyramidRows(Array.from({ length: itemCount }));

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
});
