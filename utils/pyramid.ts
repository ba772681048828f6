const MAX_ROW_LENGTH = 6;

/** Splits `items` into rows of 1, 2, 3 and so on, up to 6 a row. */
export function getPyramidRows<Item>(items: Item[]): Item[][] {
  const rows: Item[][] = [];
  let startIndex = 0;
  while (startIndex < items.length) {
    const rowLength = Math.min(rows.length + 1, MAX_ROW_LENGTH);
    rows.push(items.slice(startIndex, startIndex + rowLength));
    startIndex += rowLength;
  }
  return rows;
}
