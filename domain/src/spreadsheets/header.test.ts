import { describe, expect, it } from 'vitest';
import { findHeader, matchColumns } from './header';
import { NO_COLUMN } from './import';
import { memberFile } from './member-file';
import { vehicleFile } from './vehicle-file';

const rowsOf = (...lines) =>
  lines.map((line, index) => ({ row: index + 1, cells: line.split(',') }));

describe('matchColumns', () => {
  it.each(['Unit #', 'UNIT_NO.', 'unitNumber', 'Unit number (required)', 'EquipID', 'Truck'])(
    'finds the unit number under %s',
    (heading) => {
      expect(matchColumns(vehicleFile, ['Colour', heading]).unitNumber).toBe(2);
    },
  );

  it('does not match a heading that only contains a known name', () => {
    expect(matchColumns(vehicleFile, ['Estimated Replacement Year']).year).toBe(NO_COLUMN);
  });

  it('reads "Vehicle" as the make and model when another column has the unit', () => {
    expect(matchColumns(vehicleFile, ['Vehicle', 'Unit'])).toMatchObject({
      makeModel: 1,
      unitNumber: 2,
    });
  });

  it('keeps a column that a person chose for one field from any other', () => {
    expect(matchColumns(vehicleFile, ['Unit', 'Registration'], { plate: 2 })).toMatchObject({
      plate: 2,
      registrationExpiry: NO_COLUMN,
    });
  });
});

describe('findHeader', () => {
  it('passes over export details that hold a known name', () => {
    expect(findHeader(memberFile, rowsOf('Name:,Test Haul', 'Name,Role,Phone')).row).toBe(2);
  });

  it('does not take a driver’s row for the header when the real one is unknown', () => {
    expect(findHeader(memberFile, rowsOf('Nombre,Puesto', 'Ana,Driver')).row).toBe(1);
  });
});
