// ─── Operator: printing rows in columns ──────────────────────────────────────

/** Admins type some of these cells, so control characters never reach the terminal. */
function printable(cell: string): string {
  return cell.replace(/\p{Cc}+/gu, ' ');
}

export function printTable(headings: string[], rows: string[][], whenEmpty: string): void {
  if (rows.length === 0) return console.log(whenEmpty);

  const lines = [headings, ...rows].map((cells) => cells.map(printable));
  const widths = headings.map((_, column) =>
    lines.reduce((widest, cells) => Math.max(widest, cells[column]?.length ?? 0), 0),
  );
  for (const cells of lines) {
    const padded = cells.map((cell, column) => cell.padEnd(widths[column] ?? 0));
    console.log(padded.join('  ').trimEnd());
  }
}
