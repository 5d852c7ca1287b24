import type { Vehicle } from '../fleet/vehicle';
import { groupBy } from '../lists/group-by';
import { looseKey } from './cells';

/** Finds a company's vehicles by unit number, whatever its letter case. 7 and 007 are two units. */
export class Units {
  private readonly byUnit;
  private readonly byUnitWithoutZeros;

  constructor(fleet: Vehicle[]) {
    this.byUnit = groupBy(fleet, (vehicle) => looseKey(vehicle.unitNumber));
    this.byUnitWithoutZeros = groupBy(
      fleet.filter((vehicle) => /^0\d+$/.test(vehicle.unitNumber)),
      (vehicle) => vehicle.unitNumber.replace(/^0+/, ''),
    );
  }

  current(unitNumber: string): Vehicle | undefined {
    return this.all(unitNumber).find((vehicle) => vehicle.status !== 'retired');
  }

  retired(unitNumber: string): Vehicle[] {
    return this.all(unitNumber).filter((vehicle) => vehicle.status === 'retired');
  }

  /** The vehicle that this number means if a spreadsheet dropped its leading zeros. */
  withZeros(unitNumber: string): Vehicle | undefined {
    return this.byUnitWithoutZeros.get(unitNumber)?.[0];
  }

  /** Spacing counts only where it tells two vehicles apart. */
  private all(unitNumber: string): Vehicle[] {
    const alike = this.byUnit.get(looseKey(unitNumber)) ?? [];
    const exact = alike.filter(
      (each) => each.unitNumber.toLowerCase() === unitNumber.toLowerCase(),
    );
    return exact.length > 0 ? exact : alike;
  }
}
