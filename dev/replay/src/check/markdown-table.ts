/** Column heading -> cell text. */
export type TableRow = Record<string, string | undefined>;

function splitCells(line: string): string[] {
  return line
    .split('|')
    .slice(1, -1)
    .map((cell) => cell.trim());
}

/** Reads the rows of the only table in `markdown`. */
export function parseMarkdownTable(markdown: string): TableRow[] {
  const [headings = [], , ...rows] = markdown
    .split('\n')
    .filter((line) => line.startsWith('|'))
    .map(splitCells);
  return rows.map((cells) =>
    Object.fromEntries(
      headings.map((heading, index) => [heading, cells[index]]),
    ),
  );
}
