import { describe, expect, it } from 'vitest';
import * as yup from 'yup';
import * as field from './fields';
import { validate } from './validate';

describe('text', () => {
  const note = field.text('Note', 10);

  it('is trimmed and otherwise kept as typed', () => {
    expect(validate(note, ' <b>007 🚚 ').value).toBe('<b>007 🚚');
  });

  it.each([[true], [7], [['a']], [{}], ['a\0b'], ['\uD83D']])('refuses %j', (input) => {
    expect(validate(note, input).valid).toBe(false);
  });
});

describe('hours', () => {
  const hours = field.hours('Hours', 0, 24);

  it.each([7.5, '7.5', '7,5', ' 7,50 '])('reads %j as 7.5', (input) => {
    expect(validate(hours, input).value).toBe(7.5);
  });

  it.each([[true], [[5]], ['seven'], ['0x10'], ['1e1'], [7.125], [24.01], [-1]])(
    'refuses %j',
    (input) => {
      expect(validate(hours, input).valid).toBe(false);
    },
  );
});

describe('a list', () => {
  it('drops repeats however they are written, and keeps its order', () => {
    expect(validate(field.weekdays('Days'), [5, 1, '5', 1]).value).toEqual([5, 1]);
  });

  it('is named as the field at fault for a bad entry', () => {
    const schema = yup.object({ days: field.weekdays('Days') });

    expect(validate(schema, { days: [1, 7, null] }).violations).toMatchObject([{ field: 'days' }]);
  });
});

describe('validate', () => {
  const schema = yup.object({ date: field.date('Date').required(), time: field.time('Time') });

  it('names every field at fault', () => {
    expect(validate(schema, { time: '25:00' }).violations).toMatchObject([
      { field: 'date' },
      { field: 'time' },
    ]);
  });

  it('drops the keys that the schema does not name', () => {
    expect(validate(schema, { date: '2027-06-07', status: 'approved' }).value).toEqual({
      date: '2027-06-07',
    });
  });
});
