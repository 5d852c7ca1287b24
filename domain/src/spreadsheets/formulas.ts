/**
 * Text that a spreadsheet would run as a formula. An export puts an apostrophe before it. Text that
 * already has apostrophes there gets one more, so that an import can always take exactly one off.
 */
export const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r]/;

export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && LOOKS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell;
}
