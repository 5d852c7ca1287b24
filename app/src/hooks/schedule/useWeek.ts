import { type CalendarDate, isWithin, mondayOf, weekOf } from '@dutylane/domain/calendar/dates';
import { useMemo } from 'react';
import { useMembership } from '../../context/membership';
import * as dispatchApi from '../../services/dispatch';
import * as rulesApi from '../../services/rules';
import * as scheduleApi from '../../services/schedule';
import * as timeOffApi from '../../services/time-off';
import { type Reading, useRead, useSaved } from '../shared/useRead';
import { useNames } from '../team/useNames';
import { type WeekRow, weekRows } from './week-rows';

/** The rows of the week around a date: everyone's shifts, or the member's own with what they could take. */
export function useWeek(date: CalendarDate, showsEveryone: boolean): Reading<WeekRow[]> {
  const { member, today } = useMembership();
  const monday = mondayOf(date);
  const week = useMemo(() => weekOf(monday), [monday]);

  // Own shifts come from the answer that is always saved, where that covers the week.
  const own = useRead(showsEveryone ? null : scheduleApi.ownShifts(member.uid));
  const isCovered = own.data && isWithin(week.from, own.data) && isWithin(week.to, own.data);
  const driverUid = showsEveryone ? undefined : member.uid;
  const weekAlone = useRead(isCovered ? null : scheduleApi.shifts(week, driverUid));
  const { data, failure } = isCovered ? own : weekAlone;

  const shifts = data?.items;
  const coverage = useRead(scheduleApi.coverage(week)).data;
  const openings = useRead(!showsEveryone && week.to >= today ? dispatchApi.openings(week) : null)
    .data?.items;
  const holidays = useSaved(rulesApi.holidays).data?.items;
  const ownRequests = useSaved(showsEveryone ? null : timeOffApi.basis(member.uid)).data?.requests;
  const { people } = useNames();

  const rows = useMemo(
    () =>
      shifts &&
      weekRows({
        week,
        shifts,
        coverage,
        openings,
        holidays,
        ownRequests,
        people,
        showsNeeds: showsEveryone,
      }),
    [week, shifts, coverage, openings, holidays, ownRequests, people, showsEveryone],
  );
  return { data: rows, failure };
}
