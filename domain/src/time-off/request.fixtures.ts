import { CHICAGO } from '../schedule/schedule.fixtures';
import { absenceOf } from './absence';

/** Ana's approved vacation. */
export const daysOff = (startDate, endDate = startDate, fields = {}) => ({
  driverUid: 'ana',
  typeId: 'vacation',
  status: 'approved',
  startDate,
  endDate,
  partialHours: null,
  partialStart: null,
  awayFrom: null,
  awayUntil: null,
  ...fields,
});

export const hoursOff = (date, partialStart, partialHours, fields) =>
  daysOff(date, date, { partialStart, partialHours, ...fields });

export const absence = (request) => absenceOf(request, CHICAGO);
