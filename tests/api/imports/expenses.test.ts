import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin } from '../../support/people';
import { addExpense, addVehicle, itemsOf, violationCodes } from '../../support/records';
import { importFile, lines, placesIn, sendFile } from './files';

const server = await serverForThisFile();
const HEADER = 'Date,Unit,Amount';
const PURCHASE = '2027-06-23,12,61.40';

let admin;
let vehicle;
beforeEach(async () => {
  admin = await newAdmin(server);
  vehicle = await addVehicle(admin);
});

const importExpenses = (file, options) => importFile(admin, 'expenses', file, options);
const expenses = () => itemsOf(admin, '/expenses');

it('files an expense with no category under Other', async () => {
  await importExpenses(lines(HEADER, PURCHASE));

  expect(await expenses()).toMatchObject([{ category: 'other', currency: 'USD' }]);
});

it.each([
  ['an unknown unit', '2027-06-23,99,5.00,,', 'Unit'],
  ['a refund', '2027-06-23,12,-5.00,,', 'Amount'],
  ['an amount that reads two ways', '2027-06-23,12,1.234,,', 'Amount'],
  ['an amount past the limit', '2027-06-23,12,1000000.01,,', 'Amount'],
  ['an unknown category', '2027-06-23,12,5.00,Snacks,', 'Category'],
  ['another currency', '2027-06-23,12,5.00,,EUR', 'Currency'],
])('leaves out %s and names its column', async (_what, row, column) => {
  const report = await importExpenses(lines(`${HEADER},Category,Currency`, row));

  expect(placesIn(report)).toEqual([[2, column]]);
});

it('takes a fuel card’s transaction date, asset and net cost', async () => {
  const statement = lines(
    'Transaction Date,Transaction Time,Post Date,Card Number,Trans ID,Custom Vehicle/Asset ID,Units,Unit Cost,Total Fuel Cost,Gross Cost,Net Cost,Merchant Name',
    '06/23/2027,07:15,06/25/2027,4411,9001,12,20,3.159,63.18,65.18,61.40,Lakeside Fuel',
  );

  await importExpenses(statement, { category: 'fuel' });

  expect(await expenses()).toMatchObject([
    {
      vehicleId: vehicle.id,
      date: '2027-06-23',
      amountCents: 6140,
      category: 'fuel',
      vendor: 'Lakeside Fuel',
    },
  ]);
});

describe('one vehicle’s log', () => {
  const LOG = lines('Date,Odometer,Description,Notes,Cost', '6/23/2027,48200,Brake pads,,$450.00');

  it('asks for the vehicle', async () => {
    expect(violationCodes(await sendFile(admin, 'expenses', LOG))).toEqual(['vehicle_needed']);
  });

  it('goes to the vehicle that was chosen', async () => {
    await importExpenses(LOG, { vehicleId: vehicle.id });

    expect(await expenses()).toMatchObject([{ vehicleId: vehicle.id, amountCents: 45000 }]);
  });

  it('cannot go to another company’s vehicle', async () => {
    const theirs = await addVehicle(await newAdmin(server));

    expect((await sendFile(admin, 'expenses', LOG, { vehicleId: theirs.id })).status).toBe(404);
  });
});

describe('currencies', () => {
  it('imports a file that is all in another currency, with a warning', async () => {
    const report = await importExpenses(lines(HEADER, `${PURCHASE} €`, `${PURCHASE} EUR`));

    expect(report).toMatchObject({ created: 2, warnings: [expect.stringContaining('EUR')] });
  });

  it('leaves out the foreign rows of a file that mixes currencies', async () => {
    const report = await importExpenses(lines(HEADER, PURCHASE, `${PURCHASE} CAD`));

    expect(placesIn(report)).toEqual([[3, 'Amount']]);
  });

  it('leaves out an amount that disagrees with its Currency cell', async () => {
    const report = await importExpenses(lines(`${HEADER},Currency`, `${PURCHASE} €,USD`));

    expect(placesIn(report)).toEqual([[2, 'Amount']]);
  });

  it('takes the sign of the company’s currency in a Currency cell', async () => {
    expect((await importExpenses(lines(`${HEADER},Currency`, `${PURCHASE},$`))).created).toBe(1);
  });
});

describe('repeats', () => {
  it('counts two equal purchases on one day', async () => {
    expect((await importExpenses(lines(HEADER, PURCHASE, PURCHASE))).created).toBe(2);
  });

  it('adds nothing from the same file, even under another category', async () => {
    await importExpenses(lines(HEADER, PURCHASE, PURCHASE), { category: 'fuel' });

    expect(await importExpenses(lines(HEADER, PURCHASE, PURCHASE))).toMatchObject({
      created: 0,
      unchanged: 2,
    });
  });

  it('adds only the new purchase of a file that has grown', async () => {
    await importExpenses(lines(HEADER, PURCHASE));

    expect((await importExpenses(lines(HEADER, PURCHASE, PURCHASE))).created).toBe(1);
  });

  it('adds an equal purchase that has another transaction number', async () => {
    await importExpenses(lines(`${HEADER},Trans ID`, `${PURCHASE},9001`));

    expect((await importExpenses(lines(`${HEADER},Trans ID`, `${PURCHASE},9002`))).created).toBe(1);
  });

  it('adds nothing from the same file with a corrected column match', async () => {
    const file = lines(`${HEADER},Where`, `${PURCHASE},Shell`);
    await importExpenses(file);

    expect((await importExpenses(file, { columns: 'vendor:4' })).created).toBe(0);
  });

  it('adds nothing from the same file after a spreadsheet has respelled its figures', async () => {
    await importExpenses(lines(`${HEADER},Card,Gallons`, `${PURCHASE},0044,20.50`), {
      category: 'fuel',
    });

    const report = await importExpenses(lines(`${HEADER},Card,Gallons`, `${PURCHASE},44,20.5`));

    expect(report.created).toBe(0);
  });

  it('adds a repair that cost the same as that day’s fuel', async () => {
    await importExpenses(lines(`${HEADER},Gallons`, `${PURCHASE},14`), { category: 'fuel' });
    const repairs = lines(`${HEADER},Description`, `${PURCHASE},Wiper blades`);

    expect((await importExpenses(repairs, { category: 'repair' })).created).toBe(1);
  });

  it('knows a transaction number again in a statement whose other cells differ', async () => {
    await importExpenses(lines(`${HEADER},Trans ID,State`, `${PURCHASE},9001,Pending`));

    const report = await importExpenses(
      lines(`${HEADER},Trans ID,State`, `${PURCHASE},9001,Posted`),
    );

    expect(report.created).toBe(0);
  });

  it('knows a row again after its expense was corrected', async () => {
    await importExpenses(lines(HEADER, PURCHASE));
    const [expense] = await expenses();
    await admin.patch(`/expenses/${expense.id}`, { date: '2027-05-01', amountCents: 6000 });

    expect((await importExpenses(lines(HEADER, PURCHASE))).created).toBe(0);
  });

  it('knows a row that someone has already typed in', async () => {
    await addExpense(admin, {
      vehicleId: vehicle.id,
      date: '2027-06-23',
      amountCents: 6140,
      category: 'other',
    });

    expect((await importExpenses(lines(HEADER, PURCHASE))).created).toBe(0);
  });

  it('imports a file once when it is sent twice at the same moment', async () => {
    await Promise.all([
      importExpenses(lines(HEADER, PURCHASE)),
      importExpenses(lines(HEADER, PURCHASE)),
    ]);

    expect(await expenses()).toHaveLength(1);
  });
});
