import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dueDatesOf, dueLabel, isDueSoon, isReminderOwed, stagesReached } from './due-dates';

/** The days left at which a reminder goes out, when the check runs at each of these. */
function remindersAt(checks, leadDays) {
  const reminders = [];
  let sentStages = [];
  for (const daysLeft of checks) {
    const reached = stagesReached(daysLeft, leadDays);
    if (!isReminderOwed(reached, sentStages)) continue;
    reminders.push(daysLeft);
    sentStages = reached;
  }
  return reminders;
}

describe('due dates', () => {
  it('leave out a date that is not set', () => {
    const vehicle = { registrationExpiry: null, nextInspection: '2027-05-28' };

    expect(dueDatesOf(vehicle, '2027-06-01')).toEqual([
      { kind: 'inspection', date: '2027-05-28', daysLeft: -4 },
    ]);
  });

  it.each([
    [31, false],
    [30, true],
    [-400, true],
  ])('with %i days left need attention: %s', (daysLeft, expected) => {
    expect(isDueSoon({ daysLeft }, 30)).toBe(expected);
  });

  it.each([
    [1, 'Inspection due in 1 day'],
    [0, 'Inspection due today'],
    [-1, 'Inspection 1 day overdue'],
  ])('with %i days left read "%s"', (daysLeft, label) => {
    expect(dueLabel({ kind: 'inspection', daysLeft })).toBe(label);
  });
});

describe('reminders', () => {
  it('go out at the first check in each stage and at no other, whichever checks are missed', () => {
    const anyChecks = fc.array(fc.integer({ min: -10, max: 70 }), { maxLength: 60, size: 'max' });
    const anyLead = fc.integer({ min: 1, max: 60 });

    fc.assert(
      fc.property(anyChecks, anyLead, (days, leadDays) => {
        const checks = days.toSorted((a, b) => b - a);
        const firstInEachStage = [leadDays, 7, 0].flatMap(
          (stage) => checks.find((daysLeft) => daysLeft <= stage) ?? [],
        );

        expect(remindersAt(checks, leadDays)).toEqual(
          [...new Set(firstInEachStage)].sort((a, b) => b - a),
        );
      }),
      { seed: 1 },
    );
  });
});
