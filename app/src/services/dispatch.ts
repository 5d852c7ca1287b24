import type { Page } from '@dutylane/domain/api/page';
import type { DateRange } from '@dutylane/domain/calendar/dates';
import type { AttentionItem } from '@dutylane/domain/dispatch/attention';
import type { Cover, CoverOptions } from '@dutylane/domain/dispatch/cover';
import type { Opening } from '@dutylane/domain/dispatch/openings';
import type {
  SickCall,
  SickCallOptions,
  SickCallResult,
} from '@dutylane/domain/dispatch/sick-call';
import type { SpareOptions, Swap } from '@dutylane/domain/dispatch/spares';
import type { SlotKey } from '@dutylane/domain/schedule/coverage';
import type { Shift } from '@dutylane/domain/schedule/shift';
import type { Command, RecordChange } from './change';
import { withQuery } from './http';
import type { Read } from './read';

function savedShift(value: Shift): RecordChange {
  return { subject: 'shift', id: value.id, value };
}

export const attention: Read<Page<AttentionItem>> = { path: '/attention' };

export function coverOptions({ ruleId, date }: SlotKey): Read<CoverOptions> {
  return { path: withQuery('/cover', { ruleId, date }) };
}

export function assignCover(body: Cover): Command<Shift> {
  return { method: 'POST', path: '/cover', body, recordIn: savedShift };
}

export function sickCallOptions(shiftId: string, wentHomeAt: string | null): Read<SickCallOptions> {
  return { path: withQuery(`/shifts/${shiftId}/sick-call`, { wentHomeAt }) };
}

export function recordSickCall(shiftId: string, body: SickCall): Command<SickCallResult> {
  return { method: 'POST', path: `/shifts/${shiftId}/sick-call`, body };
}

export function spares(vehicleId: string): Read<SpareOptions> {
  return { path: `/vehicles/${vehicleId}/spares` };
}

export function swapVehicle(vehicleId: string, body: Swap): Command<Page<Shift>> {
  return { method: 'POST', path: `/vehicles/${vehicleId}/swap`, body };
}

export function openings(range: DateRange): Read<Page<Opening>> {
  return { path: withQuery('/openings', { ...range }) };
}

export function take(opening: Opening): Command<Shift> {
  if (opening.kind === 'offer')
    return { method: 'POST', path: `/shifts/${opening.shiftId}/take`, recordIn: savedShift };
  const { ruleId, date, startTime, endTime } = opening;
  return {
    method: 'POST',
    path: '/openings/take',
    body: { ruleId, date, startTime, endTime },
    recordIn: savedShift,
  };
}
