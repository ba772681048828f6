const MAX_ROW_LENGTH = 6;

/** Each row holds one item more than the previous row, up to `MAX_ROW_LENGTH`. */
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
