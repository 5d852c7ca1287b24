import { MAX_FILE_BYTES } from '@dutylane/domain/spreadsheets/import';
import { SAMPLE_FILES } from '@dutylane/domain/spreadsheets/samples';
import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addVehicle, itemsOf, violationCodes } from '../../support/records';
import { importFile, lines, placesIn, sendFile } from './files';

const server = await serverForThisFile();
const HEADER = 'Date,Unit,Amount,Vendor';
const ROW = '2027-06-23,007,2310.40,"Müller, Inc"';
const CLEAN = lines(HEADER, ROW);

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
  await addVehicle(admin, { unitNumber: '007' });
});

describe('a file as people save it', () => {
  it.each(
    Object.entries({
      'a byte-order mark': `\ufeff${CLEAN}`,
      'old Mac line ends': `${HEADER}\r${ROW}\r`,
      'two kinds of line end': `${HEADER}\n${ROW}\r\n`,
      'semicolons and a decimal comma': lines(
        'Date;Unit;Amount;Vendor',
        '23.06.2027;007;2.310,40;Müller, Inc',
      ),
      tabs: lines('Date\tUnit\tAmount\tVendor', '2027-06-23\t007\t2310.40\tMüller, Inc'),
      'a line that names the separator': `sep=,\n${CLEAN}`,
      'a space after each separator': lines(
        'Date, Unit, Amount, Vendor',
        '2027-06-23, 007, 2310.40, "Müller, Inc"',
      ),
      'headings in capitals': lines(HEADER.toUpperCase(), ROW),
      'a title above the header': `Costs; June, 2027\nDate:,2027-07-01\n\n${CLEAN}`,
      'empty rows': lines(HEADER, '', '  ', ROW, ',,,'),
      'an unknown column': lines(`Card,${HEADER}`, `4411,${ROW}`),
      'accents as separate characters': CLEAN.normalize('NFD'),
      'no-break spaces': CLEAN.replaceAll(' ', '\u00a0'),
      'full-width digits': CLEAN.replace('2310.40', '２３１０.４０'),
      'zeros kept by a formula': CLEAN.replace('007', '="007"'),
      'zeros kept by an apostrophe': CLEAN.replace('007', "'007"),
      'a code fence around it': lines('```csv', HEADER, ROW, '```'),
    }),
  )('gives the clean result with %s', async (_change, file) => {
    const report = await importFile(admin, 'expenses', file);

    expect(report.problems).toEqual([]);
    expect(await itemsOf(admin, '/expenses')).toMatchObject([
      { date: '2027-06-23', amountCents: 231040, vendor: 'Müller, Inc' },
    ]);
  });

  it('numbers rows as a spreadsheet does, whatever their line breaks', async () => {
    const file = lines('June', '', HEADER, '2027-06-23,007,5,"Two\nlines"', ',007,6,', ROW);

    const report = await importFile(admin, 'expenses', file);

    expect(report).toMatchObject({ created: 2, problems: [{ row: 5, column: 'Date' }] });
  });

  it.each([
    ['Amount', '61,40'],
    ['Amount,Vendor', '61,40'],
    ['Amount,Card,Notes', '1,200.00,4411,'],
  ])('leaves out an amount that an unquoted comma has split under %s', async (headings, cells) => {
    const file = lines(`Date,Unit,${headings}`, `2027-06-23,007,${cells}`);

    expect(placesIn(await importFile(admin, 'expenses', file))).toEqual([[2, null]]);
  });

  it('reads a whole amount that is followed by its gallons', async () => {
    await importFile(admin, 'expenses', lines('Date,Unit,Amount,Gallons', '2027-06-23,007,61,20'));

    expect(await itemsOf(admin, '/expenses')).toMatchObject([{ amountCents: 6100 }]);
  });

  it.each([
    'Total,1',
    'Unit,Plate',
    'Vans,',
    'Printed 6/1/2027',
    '2 vehicles listed',
    'Page 1 of 1',
  ])('makes no vehicle of the row "%s"', async (row) => {
    const report = await importFile(admin, 'vehicles', lines('Unit,Plate', '12,7KD 412', row));

    expect(report).toMatchObject({ created: 1, problems: [{ row: 3 }] });
  });

  it('reads the sample files without a problem', async () => {
    for (const [kind, file] of Object.entries(SAMPLE_FILES)) {
      expect(await importFile(admin, kind, file)).toMatchObject({ created: 2, problems: [] });
    }
  });
});

describe('a file that is refused', () => {
  it.each([
    ['Windows-1252 text', Buffer.from(CLEAN, 'latin1'), 'not_utf8'],
    ['UTF-16 text', Buffer.from(HEADER, 'utf16le'), 'not_utf8'],
    ['a workbook', Buffer.from('PK\x03\x04\x14\0\x06\0'), 'not_utf8'],
    ['an empty file', '', 'empty_file'],
    [
      'an unclosed quote',
      lines(HEADER, '2027-06-23,007,5,"Shell', '2027-06-24,007,6,BP'),
      'stray_quote',
    ],
    ['50,001 rows', `${HEADER}\n${`${ROW}\n`.repeat(50_001)}`, 'too_many_rows'],
    ['501 columns', ','.repeat(500).concat('Date'), 'too_many_columns'],
  ])('names the cause for %s', async (_what, file, code) => {
    expect(violationCodes(await sendFile(admin, 'expenses', file))).toEqual([code]);
  });

  it('answers 413 past 10 MB', async () => {
    const answer = await sendFile(admin, 'expenses', 'a'.repeat(MAX_FILE_BYTES + 1));

    expect(answer.status).toBe(413);
  });

  it('asks for CSV when it is sent JSON', async () => {
    const answer = await admin.send('POST', '/imports/expenses', { file: CLEAN });

    expect(violationCodes(answer)).toEqual(['not_csv']);
  });

  it.each([
    ['driver', 'vehicles'],
    ['driver', 'expenses'],
    ['fleet', 'members'],
  ])('keeps the role %s from importing %s', async (role, kind) => {
    const colleague = await newColleague(admin, { role });

    expect((await sendFile(colleague, kind, SAMPLE_FILES[kind])).status).toBe(403);
  });
});

describe('previews and questions', () => {
  const EITHER_ORDER = lines(HEADER, '03/06/2027,007,5,');

  it('saves nothing in a preview', async () => {
    const report = await importFile(admin, 'expenses', CLEAN, { dryRun: true });

    expect(report.created).toBe(1);
    expect(await itemsOf(admin, '/expenses')).toEqual([]);
  });

  it('asks in a preview whether the day or the month comes first', async () => {
    const report = await importFile(admin, 'expenses', EITHER_ORDER, { dryRun: true });

    expect(report.questions).toMatchObject([{ code: 'date_order_needed' }]);
  });

  it('refuses to import while a question is open', async () => {
    const answer = await sendFile(admin, 'expenses', EITHER_ORDER);

    expect(violationCodes(answer)).toEqual(['date_order_needed']);
  });

  it('reads dates in the order that was chosen', async () => {
    await importFile(admin, 'expenses', EITHER_ORDER, { dateOrder: 'day-first' });

    expect(await itemsOf(admin, '/expenses')).toMatchObject([{ date: '2027-06-03' }]);
  });

  it('offers the headings when a required column is not found', async () => {
    const report = await importFile(admin, 'expenses', CLEAN.replace('Amount', 'Betrag'), {
      dryRun: true,
    });

    expect(report).toMatchObject({
      headings: ['Date', 'Unit', 'Betrag', 'Vendor'],
      questions: [{ code: 'column_needed', field: 'amount' }],
    });
  });

  it('follows corrected column matches', async () => {
    await importFile(admin, 'expenses', CLEAN.replace('Amount', 'Betrag'), {
      columns: 'amount:3,vendor:0',
    });

    expect(await itemsOf(admin, '/expenses')).toMatchObject([{ amountCents: 231040, vendor: '' }]);
  });

  it.each(['colour:1', 'amount:9', 'amount'])('refuses the correction %s', async (columns) => {
    expect((await sendFile(admin, 'expenses', CLEAN, { columns })).status).toBe(422);
  });

  it('gives a replayed import its first report', async () => {
    const key = { 'idempotency-key': 'june-costs' };
    const first = await sendFile(admin, 'expenses', CLEAN, {}, key);

    const replay = await sendFile(admin, 'expenses', CLEAN, {}, key);

    expect(replay.body).toEqual(first.body);
  });
});
