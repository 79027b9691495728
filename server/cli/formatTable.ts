const COLUMN_GAP = '  ';
/** Control characters in users' text could otherwise act as terminal commands. */
const CONTROL_CHARACTERS = /\p{Cc}/gu;

export function formatTable(headers: string[], rows: string[][]): string {
  const lines = [headers, ...rows].map(cells =>
    cells.map(cell => cell.replace(CONTROL_CHARACTERS, ' ')),
  );
  const widths = headers.map((_header, columnIndex) =>
    lines.reduce(
      (width, cells) => Math.max(width, cells[columnIndex]?.length ?? 0),
      0,
    ),
  );
  return lines
    .map(cells =>
      cells
        .map((cell, columnIndex) => cell.padEnd(widths[columnIndex] ?? 0))
        .join(COLUMN_GAP)
        .trimEnd(),
    )
    .join('\n');
}
