export type CsvCell = string | number | null;

// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
// A spreadsheet runs text with one of these first characters as a formula.
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

/** RFC 4180 text that is safe to open in a spreadsheet. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(",")}\r\n`).join("");
}

function formatCell(cell: CsvCell): string {
  if (typeof cell !== "string") return String(cell ?? "");
  // Where the list separator is a semicolon, a spreadsheet starts a new cell after one.
  const text = cell.replace(/[^;]+/g, (part) => (FORMULA_START.test(part) ? `'${part}` : part));
  return /[",;\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}
