import type { Rule } from '../schedule/rule';

/** Sorts rules into groups that have no driver in common, and so can be planned apart. */
export function groupsSharingDrivers(rules: Iterable<Rule>): Set<Rule>[] {
  let groups: { rules: Rule[]; driverUids: Set<string> }[] = [];
  for (const rule of rules) {
    const linked = groups.filter((group) =>
      rule.driverUids.some((uid) => group.driverUids.has(uid)),
    );
    const joined = {
      rules: [...linked.flatMap((group) => group.rules), rule],
      driverUids: new Set([
        ...linked.flatMap((group) => [...group.driverUids]),
        ...rule.driverUids,
      ]),
    };
    groups = [...groups.filter((group) => !linked.includes(group)), joined];
  }
  return groups.map((group) => new Set(group.rules));
}
