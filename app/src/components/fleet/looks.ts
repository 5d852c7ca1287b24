import { type DueDate, dueDatesOf, isDueSoon } from '@dutylane/domain/fleet/due-dates';
import type { ExpenseCategory } from '@dutylane/domain/fleet/expense';
import {
  type Issue,
  ISSUE_STATUS_NAMES,
  type IssueCategory,
  type IssueStatus,
  type Severity,
} from '@dutylane/domain/fleet/issue';
import {
  type Vehicle,
  VEHICLE_STATUS_NAMES,
  type VehicleStatus,
} from '@dutylane/domain/fleet/vehicle';
import type { Membership } from '../../context/membership';
import type { Tone } from '../../theme';
import type { IconName } from '../shared/Icon';
import type { Status } from '../shared/StatusChip';

type Look = Omit<Status, 'label'>;

const VEHICLE_LOOKS: Record<VehicleStatus, Look> = {
  active: { tone: 'good', icon: 'checkmark-circle' },
  out_of_service: { tone: 'bad', icon: 'warning' },
  retired: { tone: 'neutral', icon: 'archive' },
};

const ISSUE_LOOKS: Record<IssueStatus, Look> = {
  open: { tone: 'warning', icon: 'alert-circle' },
  acknowledged: { tone: 'info', icon: 'eye' },
  in_repair: { tone: 'info', icon: 'construct' },
  resolved: { tone: 'good', icon: 'checkmark-circle' },
};

const SEVERITY_TONES: Record<Severity, Tone> = { low: 'info', medium: 'warning', high: 'bad' };

const ISSUE_ICONS: Record<IssueCategory, IconName> = {
  brakes: 'disc',
  tires: 'aperture',
  engine: 'cog',
  lights: 'bulb',
  body: 'car',
  other: 'construct',
};

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  repair: 'construct',
  fuel: 'water',
  registration: 'document-text',
  inspection: 'clipboard',
  other: 'cash',
};

export function vehicleStatus({ status }: Vehicle): Status {
  return { ...VEHICLE_LOOKS[status], label: VEHICLE_STATUS_NAMES[status] };
}

export function issueStatus(status: IssueStatus): Status {
  return { ...ISSUE_LOOKS[status], label: ISSUE_STATUS_NAMES[status] };
}

export function issueTile({ category, severity, status }: Issue): Look {
  return {
    icon: ISSUE_ICONS[category],
    tone: status === 'resolved' ? 'neutral' : SEVERITY_TONES[severity],
  };
}

export function dueLook({ daysLeft }: DueDate): Look {
  return { tone: daysLeft < 0 ? 'bad' : 'warning', icon: 'alarm' };
}

/** The vehicle's dates that are near or past. A retired vehicle has none. */
export function pressingDates(vehicle: Vehicle, { today, company }: Membership): DueDate[] {
  if (vehicle.status === 'retired') return [];
  return dueDatesOf(vehicle, today).filter((due) => isDueSoon(due, company.reminderLeadDays));
}
