import { validate } from '../api/validate';
import { newVehicleSchema, unitLabel, type Vehicle } from '../fleet/vehicle';
import { looseKey } from './cells';
import { alreadyHas, emptyPlan, type Plan, planUpdate } from './plan';
import type { ReadRow } from './read-rows';
import { Units } from './units';
import type { VehicleValues } from './vehicle-file';

export type ImportedVehicle = Omit<VehicleValues, 'make' | 'model'>;
export type VehiclePlan = Plan<ImportedVehicle, Vehicle>;

/** What a file may change. A change of status alerts drivers, so that is done in the app. */
type Details = Omit<ImportedVehicle, 'unitNumber' | 'status'>;

const makeModelSchema = newVehicleSchema.pick(['makeModel']);

/**
 * Make and model are stored as one text, and a row with only one of them must not erase the other.
 * Undefined if there is no telling which part of the stored text to keep.
 */
function withHalf({ make, model }: VehicleValues, stored: string): string | undefined {
  const half = make ?? model;
  if (!half) return undefined;
  if (looseKey(stored).includes(looseKey(half))) return stored;
  if (looseKey(half).includes(looseKey(stored))) return half;
  if (!model) return undefined;

  // "Transit 350" makes "Ford Transit 350" of "Ford Transit".
  const [firstWord] = looseKey(model).split(' ');
  const storedWords = stored.split(' ');
  const modelStart = storedWords.findIndex((word) => looseKey(word) === firstWord);
  return modelStart < 0 ? undefined : [...storedWords.slice(0, modelStart), model].join(' ');
}

function makeModelOf(values: VehicleValues, stored = ''): string | undefined {
  const { makeModel, make, model } = values;
  return make && model ? `${make} ${model}` : (makeModel ?? withHalf(values, stored));
}

function faultOfMakeModel({ make, model }: VehicleValues, { makeModel }: Details): string | null {
  if (!make && !model) return null;
  if (!makeModel) return 'The vehicle has another make or model. To change it, give both.';
  return validate(makeModelSchema, { makeModel }).valid
    ? null
    : 'Make and model are too long together.';
}

function detailsOf(values: VehicleValues, stored?: Vehicle): Details {
  const { plate, year, registrationExpiry, nextInspection } = values;
  const makeModel = makeModelOf(values, stored?.makeModel);
  const details = { plate, makeModel, year, registrationExpiry, nextInspection };
  return Object.fromEntries(Object.entries(details).filter(([, value]) => value !== undefined));
}

function retiredTwin(values: VehicleValues, units: Units): Vehicle | undefined {
  return units
    .retired(values.unitNumber)
    .find((vehicle) => alreadyHas<Vehicle>(vehicle, detailsOf(values, vehicle)));
}

/** Retired vehicles can share a unit number, so one is known by all of its details. */
function storedVehicle(values: VehicleValues, units: Units): Vehicle | undefined {
  return values.status === 'retired'
    ? retiredTwin(values, units)
    : units.current(values.unitNumber);
}

/** Why a row that matches no vehicle is probably not a new one either. */
function doubtAboutNew(values: VehicleValues, units: Units): string | null {
  const { unitNumber, status, plate } = values;
  if (status === 'retired' && (units.current(unitNumber) ?? units.retired(unitNumber)[0])) {
    return `${unitLabel(values)} is already in the fleet. Retire or edit it in the app.`;
  }
  if (!status && retiredTwin(values, units)) {
    return `${unitLabel(values)} has been retired. To add it again, give it the status In service.`;
  }
  const padded = units.withZeros(unitNumber);
  if (padded && padded.plate === plate) {
    return `This looks like ${unitLabel(padded)} without its leading zeros: the plate is the same.`;
  }
  return null;
}

export function planVehicles(rows: ReadRow<VehicleValues>[], fleet: Vehicle[]): VehiclePlan {
  const plan: VehiclePlan = emptyPlan();
  const units = new Units(fleet);
  const firstRows = new Map<string, number>();

  for (const { row, values } of rows) {
    const stored = storedVehicle(values, units);
    const details = detailsOf(values, stored);
    const unit = (stored ?? values).unitNumber.toLowerCase();
    // Any number of retired vehicles can have had one unit number.
    const isRetired = values.status === 'retired';
    const firstRow = isRetired ? undefined : firstRows.get(unit);
    const doubt = stored ? null : doubtAboutNew(values, units);
    const makeModelFault = faultOfMakeModel(values, details);

    if (firstRow) {
      const message = `${unitLabel(values)} is repeated. It is taken from row ${firstRow}.`;
      plan.objections.push({ row, field: 'unitNumber', message });
    } else if (doubt) {
      plan.objections.push({ row, field: 'unitNumber', message: doubt });
    } else if (makeModelFault) {
      plan.objections.push({
        row,
        field: values.model ? 'model' : 'make',
        message: makeModelFault,
      });
    } else {
      if (!isRetired) firstRows.set(unit, row);
      if (stored) planUpdate(plan, stored, details);
      else plan.toAdd.push({ ...details, unitNumber: values.unitNumber, status: values.status });
    }
  }
  return plan;
}
