import type { CalendarDate } from '../calendar/dates';
import { newVehicleSchema, VEHICLE_STATUS_NAMES, type VehicleStatus } from '../fleet/vehicle';
import { choiceCell, dateCell, formCell, inPlainDigits, unlessPlaceholder } from './cells';
import {
  type ColumnClues,
  columnNeeded,
  type FieldFormat,
  type FileFormat,
  mostOf,
  namesFrom,
  onlyIf,
} from './format';
import { DATE_ORDERS, parseDate } from './typed-date';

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
const REGISTRATION = ['registration', 'reg'];

const MEASURE = /^(gal(lon)?s?|l|ltrs?|lit(re|er)s?|kwh|kg|qts?|ea|each|pcs|hrs?)\.?$/i;
/** "12", "T-14" or "Van 3", but not "Ford F450". */
const UNIT_NUMBER = new RegExp(`^((${VEHICLE.join('|')}) )?[^\\s\\d]*\\d\\S*$`, 'i');

function holdsNoMeasures({ texts }: ColumnClues): boolean {
  return !mostOf(texts, (text) => MEASURE.test(text));
}

function holdsUnitNumbers({ texts }: ColumnClues): boolean {
  return mostOf(texts, (text) => UNIT_NUMBER.test(text));
}

function doesNotCountRows({ texts }: ColumnClues): boolean {
  const numbers = texts.filter((text) => /^\d+\.?$/.test(text));
  const isCount = (text: string, index: number): boolean =>
    text.replace('.', '') === `${index + 1}`;
  return numbers.length < 2 || !numbers.every(isCount);
}

function hasNoNumberColumn({ headingKeys }: ColumnClues): boolean {
  return !headingKeys.includes('number');
}

function isDateOrMonth(text: string): boolean {
  return DATE_ORDERS.some((order) => parseDate(text, order) ?? parseDate(`1 ${text}`, order));
}

function holdsPlates({ texts }: ColumnClues): boolean {
  return (
    !texts.some(isDateOrMonth) && mostOf(texts, (text) => /\d/.test(text) && /[a-z]/i.test(text))
  );
}

const UNIT_NAMES = [
  'unit number',
  ...onlyIf(holdsNoMeasures, ['unit']),
  'custom vehicle/asset id',
  ...namesFrom([...VEHICLE, 'fleet'], ['number', 'id']),
];

export const unitNumberField: FieldFormat<string> = {
  label: 'Unit number',
  names: [...UNIT_NAMES, ...onlyIf(holdsNoMeasures, VEHICLE)],
  read: formCell(newVehicleSchema, 'unitNumber'),
  required: true,
};

const makeModelCell = unlessPlaceholder(formCell(newVehicleSchema, 'makeModel'));

export const vehicleFile: FileFormat<VehicleValues> = {
  fields: {
    unitNumber: {
      ...unitNumberField,
      // "Vehicle" can hold the make, and "No." can count the rows. If both do, the import asks.
      names: [
        ...UNIT_NAMES,
        ...onlyIf(holdsUnitNumbers, VEHICLE),
        ...onlyIf(doesNotCountRows, ['number', 'id']),
        ...onlyIf(hasNoNumberColumn, ['id', ...VEHICLE]),
      ],
    },
    plate: {
      label: 'Plate',
      names: [
        ...namesFrom(['plate', 'license plate', 'licence plate', 'lic plate'], ['', 'number']),
        ...namesFrom(['license', 'licence', 'lic', 'tag'], ['', 'number']),
        ...namesFrom(REGISTRATION, ['number', 'plate']),
        'number plate',
        ...onlyIf(holdsPlates, [...REGISTRATION, ...namesFrom(['vehicle'], REGISTRATION)]),
      ],
      read: unlessPlaceholder(formCell(newVehicleSchema, 'plate')),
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
      names: [
        ...namesFrom([...REGISTRATION, 'tag', 'plate'], DUE_DATE),
        ...onlyIf((clues) => !holdsPlates(clues), ['registration']),
      ],
      read: dateCell,
      holds: 'dates',
    },
    nextInspection: {
      label: 'Next inspection',
      names: [
        ...namesFrom(['next inspection', 'next insp', 'next mot'], ['', 'date', 'due']),
        ...namesFrom(['inspection', 'insp', 'dot inspection', 'mot'], DUE_DATE),
        'inspection',
      ],
      read: dateCell,
      holds: 'dates',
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
