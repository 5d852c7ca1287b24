import type { ImportProblem, ImportReport } from './import';
import type { Layout } from './layout';
import type { Plan } from './plan';

export function reportOf(
  { header, headings, matches, columns, questions }: Layout,
  unreadable: ImportProblem[],
  plan: Plan<unknown, unknown>,
): ImportReport {
  const objections = plan.objections.map(({ row, field, message }) => {
    const column = columns.find((each) => each.field === field)?.heading ?? null;
    return { row, column, message };
  });
  const problems = [...unreadable, ...objections].sort((a, b) => a.row - b.row);
  return {
    headerRow: header.row,
    headings,
    matches,
    dateOrder: columns.find((column) => column.ambiguousDate)?.dateOrder ?? null,
    questions,
    created: plan.toAdd.length,
    updated: plan.toUpdate.length,
    unchanged: plan.unchanged,
    leftOut: new Set(problems.map((problem) => problem.row)).size,
    problems,
    warnings: plan.warnings,
  };
}

/** A real import's answer is kept for replays, where a phone number would outlive its account. */
export function withoutExamples(report: ImportReport): ImportReport {
  const matches = report.matches.map(({ field, label, column }) => ({ field, label, column }));
  return { ...report, matches };
}
