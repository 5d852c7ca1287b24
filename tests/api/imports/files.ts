const AS_CSV = { 'content-type': 'text/csv' };

export const lines = (...rows) => `${rows.join('\n')}\n`;

/** Gives the answer whatever its status. */
export function sendFile(person, kind, file, options = {}, headers = {}) {
  const path = `/imports/${kind}?${new URLSearchParams(options)}`;
  return person.send('POST', path, file, { ...AS_CSV, ...headers });
}

export function importFile(person, kind, file, options = {}) {
  return person.call('POST', `/imports/${kind}?${new URLSearchParams(options)}`, file, AS_CSV);
}

/** The row and column of each problem in a report. */
export const placesIn = (report) => report.problems.map(({ row, column }) => [row, column]);
