import type { CalendarFeed, NewCalendarFeed } from '@dutylane/domain/spreadsheets/calendar-feed';
import type { ExportKind, ExportPeriod } from '@dutylane/domain/spreadsheets/export';
import {
  type ColumnChoices,
  formatColumnChoices,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
} from '@dutylane/domain/spreadsheets/import';
import type { Command } from './change';
import { type HttpRequest, withQuery } from './http';
import type { Read } from './read';

/** It is sent as bytes, so that the server sees a wrong encoding before anything is garbled. */
export interface ImportFile {
  kind: ImportKind;
  name: string;
  bytes: ArrayBuffer;
}

/** What a person has answered or corrected in the preview. */
export interface ImportChoices extends Omit<ImportOptions, 'dryRun' | 'columns'> {
  columns: ColumnChoices;
}

function sendFile(file: ImportFile, choices: ImportChoices, dryRun: boolean): HttpRequest {
  const query = { ...choices, columns: formatColumnChoices(choices.columns), dryRun };
  const path = withQuery(`/imports/${file.kind}`, query);
  return { method: 'POST', path, body: file.bytes, contentType: 'text/csv', slow: true };
}

export function previewImport(file: ImportFile, choices: ImportChoices): HttpRequest {
  return sendFile(file, choices, true);
}

export function confirmImport(file: ImportFile, choices: ImportChoices): Command<ImportReport> {
  return sendFile(file, choices, false);
}

export function downloadExport(kind: ExportKind, period: ExportPeriod): HttpRequest {
  return { method: 'GET', path: withQuery(`/exports/${kind}`, period), slow: true };
}

export const calendarFeed: Read<CalendarFeed> = { path: '/calendar-feed' };
export const createCalendarFeed: Command<NewCalendarFeed> = {
  method: 'POST',
  path: calendarFeed.path,
};
export const revokeCalendarFeed: Command<CalendarFeed> = {
  method: 'DELETE',
  path: calendarFeed.path,
};
