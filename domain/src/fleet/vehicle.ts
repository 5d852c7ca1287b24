import * as yup from 'yup';
import * as field from '../api/fields';
import { type CalendarDate, LAST_YEAR } from '../calendar/dates';

export const MAX_REASON_LENGTH = 500;

export const VEHICLE_STATUSES = ['active', 'out_of_service', 'retired'] as const;
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

export const VEHICLE_STATUS_NAMES: Record<VehicleStatus, string> = {
  active: 'In service',
  out_of_service: 'Out of service',
  retired: 'Retired',
};

export interface Vehicle {
  id: string;
  companyId: string;
  /** Text, so that leading zeros stay. Unique among the vehicles that are not retired. */
  unitNumber: string;
  plate: string;
  makeModel: string;
  year: number | null;
  registrationExpiry: CalendarDate | null;
  nextInspection: CalendarDate | null;
  status: VehicleStatus;
  version: number;
}

export interface ListedVehicle extends Vehicle {
  openIssues: number;
}

export function isUsable(vehicle: Pick<Vehicle, 'status'>): boolean {
  return vehicle.status === 'active';
}

/** "Unit 12" */
export function unitLabel(vehicle: Pick<Vehicle, 'unitNumber'>): string {
  return `Unit ${vehicle.unitNumber}`;
}

/** "2021 Ford Transit · 7KD 412", with whichever parts are known. */
export function vehicleSummary(vehicle: Pick<Vehicle, 'year' | 'makeModel' | 'plate'>): string {
  const model = [vehicle.year, vehicle.makeModel].filter(Boolean).join(' ');
  return [model, vehicle.plate].filter(Boolean).join(' · ');
}

const details = {
  unitNumber: field.filledText('Unit number', 40),
  plate: field.text('Plate', 40),
  makeModel: field.text('Make and model', 120),
  year: field.wholeNumber('Year', 1900, LAST_YEAR).nullable(),
  registrationExpiry: field.date('Registration expiry').nullable(),
  nextInspection: field.date('Next inspection').nullable(),
};

export const newVehicleSchema = yup.object({
  ...details,
  id: field.id('Id'),
  unitNumber: details.unitNumber.required(),
});
export type NewVehicle = yup.InferType<typeof newVehicleSchema>;

export const vehicleEditSchema = yup.object({ ...details, version: field.version() });
export type VehicleEdit = yup.InferType<typeof vehicleEditSchema>;

/** The reason is needed only while a high-severity issue is unresolved. */
export const returnToServiceSchema = yup.object({
  reason: field.text('Reason', MAX_REASON_LENGTH),
});
export type ReturnToService = yup.InferType<typeof returnToServiceSchema>;
