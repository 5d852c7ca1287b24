/**
 * Text that an export puts an apostrophe before: what a spreadsheet would run as a formula, and
 * what already looks guarded, so that an import can always take exactly one apostrophe off.
 */
export const NEEDS_GUARD = /^'*[=+\-@\t\r]|^'+\d+$/;

const TEXT_AS_FORMULA = /^="([^"]*)"$/;

/** Also reads '007 and ="007", which other programs write to keep the zeros. */
export function withoutGuard(cell: string): string {
  if (cell.startsWith('=')) return cell.replace(TEXT_AS_FORMULA, '$1');
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
