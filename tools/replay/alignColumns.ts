/** Lines of cells as aligned text. The columns listed in `leftAligned` are; the rest go right. */
export function alignColumns(rows: readonly string[][], leftAligned: readonly number[]): string[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, i) => (widths[i] = Math.max(widths[i] ?? 0, cell.length)));
  }
  const pad = (cell: string, i: number): string =>
    leftAligned.includes(i) ? cell.padEnd(widths[i]) : cell.padStart(widths[i]);
  return rows.map((row) => row.map(pad).join('  ').trimEnd());
}
