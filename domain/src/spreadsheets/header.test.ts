import { describe, expect, it } from 'vitest';
import { expenseFile } from './expense-file';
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

describe('a heading with several meanings', () => {
  const match = (format, header, ...rows) =>
    matchColumns(format, header.split(','), {}, rowsOf(...rows));

  it.each([
    'Price,Total Amt',
    'Price,Total Paid',
    'Price,Fuel Cost',
    'Cost (per gal),Cost (total)',
    'Amount (L),Cost (EUR)',
  ])('takes what was paid from the second of %s', (header) => {
    expect(match(expenseFile, header).amount).toBe(2);
  });

  it.each(['Qty,Price', 'Price,Ticket total'])(
    'does not take the price of %s as the amount',
    (header) => {
      expect(match(expenseFile, header).amount).toBe(NO_COLUMN);
    },
  );

  it('takes a price that stands alone as the amount', () => {
    expect(match(expenseFile, 'Date,Price').amount).toBe(2);
  });

  it('passes over a date format in brackets', () => {
    expect(match(expenseFile, 'Date (DD/MM/YYYY)').date).toBe(1);
  });

  it('does not take a "Unit" of gallons for the vehicle', () => {
    expect(match(expenseFile, 'Vehicle ID,Qty,Unit', '12,20,GAL').unitNumber).toBe(1);
  });

  it.each([
    ['Oil change', 1],
    ['Purchase', NO_COLUMN],
  ])('takes "Type" as the category only if it holds categories: %s', (type, column) => {
    expect(match(expenseFile, 'Type', type).category).toBe(column);
  });

  it('takes "No." as the unit when "Vehicle" holds the make', () => {
    expect(match(vehicleFile, 'No.,Vehicle', '12,Ford F450', '14,Ram 1500').unitNumber).toBe(1);
  });

  it('takes "Vehicle" as the unit when it holds unit numbers', () => {
    expect(match(vehicleFile, 'No.,Vehicle', '3,Van 12', '7,T-14').unitNumber).toBe(2);
  });

  it('does not take a "No." that counts the rows as the unit', () => {
    expect(match(vehicleFile, 'No.,Vehicle', '1,Ford Transit', '2,Ram').unitNumber).toBe(NO_COLUMN);
  });

  it.each([
    ['AB12 CDE', 'plate'],
    ['23-Jun-27', 'registrationExpiry'],
    ['Jun 2027', 'registrationExpiry'],
  ])('takes a "Registration" of %s as the %s', (value, field) => {
    expect(match(vehicleFile, 'Registration', value)[field]).toBe(1);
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
