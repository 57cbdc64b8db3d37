/** Formats `rows` as left-aligned text columns. */
export function formatTable(rows: readonly (readonly string[])[]): string {
  const columnWidths = (rows[0] ?? []).map((_, columnIndex) =>
    Math.max(...rows.map((row) => row[columnIndex]?.length ?? 0)),
  );
  return rows
    .map((row) => row.map((cell, columnIndex) => cell.padEnd(columnWidths[columnIndex] ?? 0)))
    .map((cells) => cells.join('  ').trimEnd())
    .join('\n');
}
