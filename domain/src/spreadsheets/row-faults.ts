/** Finds the rows that are not records, and those whose cells have slipped out of their columns. */
import { quoted } from './cells';
import type { Layout } from './layout';

const GROUPS =
  '(vehicles|units|vans|trucks|buses|cars|trailers|spares|members|drivers|employees|staff|people|managers|mechanics|dispatchers|records|rows|items)';
const TOTALS = new RegExp(`^(grand |sub-?)?totals?( ${GROUPS})? ?(:.*)?$`, 'i');

const FOOTERS = [
  /^(grand |sub-?)?totals?\b/i,
  /^page \d/i,
  /^(printed|generated|exported|prepared|(last )?updated|as of|end of|report|confidential)\b/i,
  /^[\p{L} ]+:( |$)/u,
  new RegExp(`^[\\d,]+ ${GROUPS}\\b`, 'i'),
];

/** A row with only a name or a unit is a good record, so a label is known by its words. */
const SECTION_LABELS = [
  /^(\S+ ){1,2}(shift|crew|team|depot|department)s?$/i,
  new RegExp(`^(\\S+ ){0,2}${GROUPS}( \\(\\d+\\))?$`, 'i'),
];

const BEFORE_A_COMMA = /^\D{0,4}\d+(\.\d{3})*$/;
const AFTER_A_COMMA = /^(\d{1,2}|\d{3}(\.\d{1,2})?)( ?[$€£]| [A-Z]{3})?$/;
const HEADING_OF_WORDS = /note|desc|memo|comment|remark/i;

function isFooter(text: string): boolean {
  return FOOTERS.some((footer) => footer.test(text));
}

function isSectionLabel(text: string): boolean {
  return SECTION_LABELS.some((label) => label.test(text));
}

function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

/**
 * "61,40" can also be an amount and its gallons. It is taken for one split amount only if the row
 * has a cell too many, or the "40" is where words belong.
 */
function splitAmountIn(cells: string[], { separator, header, columns }: Layout): string | null {
  const amount = columns.find(({ holds }) => holds === 'amounts');
  if (!amount || separator !== ',') return null;

  const next = amount.index + 1;
  const [before = '', after = ''] = [cells[amount.index], cells[next]];
  if (!BEFORE_A_COMMA.test(before) || !AFTER_A_COMMA.test(after)) return null;

  const isAmongWords =
    columns.some(({ index, holds }) => index === next && holds === 'words') ||
    HEADING_OF_WORDS.test(header.cells[next] ?? '');
  return isAmongWords || cells.length > header.cells.length ? `${before},${after}` : null;
}

/** Why a row cannot be read as a record at all, if it can't. */
export function faultOfRow(cells: string[], layout: Layout): string | null {
  const { header, columns } = layout;
  const anyRequiredCell = (test: (text: string) => boolean): boolean =>
    columns.some(({ index, required }) => required && test(cells[index] ?? ''));

  const extra = cells.slice(header.cells.length).find(Boolean);
  if (extra) {
    return `${quoted(extra)} is past the last column. Put quotes around a value that holds the separator.`;
  }
  const splitAmount = splitAmountIn(cells, layout);
  if (splitAmount) {
    return `${quoted(splitAmount)} could be one amount or two cells. Write the amount like 1200.00.`;
  }
  if (columns.every(({ index }) => cells[index] && cells[index] === header.cells[index])) {
    return 'This row repeats the headings.';
  }
  if (anyRequiredCell((text) => TOTALS.test(text))) return 'This row holds totals.';
  if (cells.every((text) => !hasLetters(text) || isFooter(text)) && anyRequiredCell(isFooter)) {
    return 'This row looks like a title or a footer.';
  }
  if (cells.filter(Boolean).length === 1 && anyRequiredCell(isSectionLabel)) {
    return 'This row looks like the label of a section.';
  }
  return null;
}
