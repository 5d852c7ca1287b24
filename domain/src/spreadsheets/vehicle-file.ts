import type { CalendarDate } from '../calendar/dates';
import { newVehicleSchema, VEHICLE_STATUS_NAMES, type VehicleStatus } from '../fleet/vehicle';
import { choiceCell, dateCell, formCell, inPlainDigits } from './cells';
import { columnNeeded, type FieldFormat, type FileFormat, namesFrom } from './format';

export interface VehicleValues {
  unitNumber: string;
  plate?: string;
  makeModel?: string;
  make?: string;
  model?: string;
  year?: number;
  registrationExpiry?: CalendarDate;
  nextInspection?: CalendarDate;
  status?: VehicleStatus;
}

const VEHICLE = ['unit', 'vehicle', 'veh', 'truck', 'van', 'bus', 'asset', 'equipment', 'equip'];
const DUE = ['expiry', 'expiration', 'expires', 'exp', 'due', 'renewal'];
const DUE_DATE = [...DUE, ...namesFrom(DUE, ['date'])];

export const unitNumberField: FieldFormat<string> = {
  label: 'Unit number',
  names: [
    'unit number',
    'unit',
    'custom vehicle/asset id',
    ...namesFrom([...VEHICLE, 'fleet'], ['number', 'id']),
    ...VEHICLE,
  ],
  read: formCell(newVehicleSchema, 'unitNumber'),
  required: true,
};

const makeModelCell = formCell(newVehicleSchema, 'makeModel');

export const vehicleFile: FileFormat<VehicleValues> = {
  fields: {
    unitNumber: { ...unitNumberField, names: [...unitNumberField.names, 'number', 'id'] },
    plate: {
      label: 'Plate',
      names: [
        ...namesFrom(['plate', 'license plate', 'licence plate', 'lic plate'], ['', 'number']),
        ...namesFrom(['license', 'licence', 'lic', 'tag'], ['', 'number']),
        ...namesFrom(['registration', 'reg'], ['number', 'plate']),
        'number plate',
      ],
      read: formCell(newVehicleSchema, 'plate'),
    },
    makeModel: {
      label: 'Make and model',
      names: ['make and model', 'vehicle'],
      read: makeModelCell,
    },
    make: { label: 'Make', names: ['make', 'vehicle make', 'manufacturer'], read: makeModelCell },
    model: { label: 'Model', names: ['model', 'vehicle model'], read: makeModelCell },
    year: {
      label: 'Year',
      names: ['year', 'model year', 'vehicle year', 'yr', 'model yr'],
      read: inPlainDigits(formCell(newVehicleSchema, 'year')),
    },
    registrationExpiry: {
      label: 'Registration expiry',
      names: [...namesFrom(['registration', 'reg', 'tag', 'plate'], DUE_DATE), 'registration'],
      read: dateCell,
    },
    nextInspection: {
      label: 'Next inspection',
      names: [
        ...namesFrom(['next inspection', 'next insp'], ['', 'date', 'due']),
        ...namesFrom(['inspection', 'insp', 'dot inspection', 'mot'], DUE_DATE),
        'inspection',
      ],
      read: dateCell,
    },
    status: {
      label: 'Status (new vehicles only)',
      names: ['status', 'vehicle status'],
      read: choiceCell<VehicleStatus>({
        active: [VEHICLE_STATUS_NAMES.active, 'active', 'available', 'assigned', 'in use', 'spare'],
        out_of_service: [VEHICLE_STATUS_NAMES.out_of_service, 'oos', 'inactive', 'in shop', 'down'],
        retired: [VEHICLE_STATUS_NAMES.retired, 'sold', 'disposed', 'scrapped', 'archived'],
      }),
    },
  },
  questions: (has) => (has('unitNumber') ? [] : [columnNeeded('unitNumber', 'unit number')]),
};
