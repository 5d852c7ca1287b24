import type { ImportKind } from '@dutylane/domain/spreadsheets/import';

interface ImportWords {
  title: string;
  needed: string;
  optional: string;
  onRepeats: string;
}

export const IMPORT_WORDS: Record<ImportKind, ImportWords> = {
  vehicles: {
    title: 'Import vehicles',
    needed: 'Unit number',
    optional: 'Plate, make, model, year, registration expiry, next inspection',
    onRepeats: 'A unit that you already have is updated. An empty cell erases nothing.',
  },
  members: {
    title: 'Import members',
    needed: 'Name, or first and last name',
    optional: 'Role, phone, weekly limit',
    onRepeats: 'Someone who is already on the team is updated. An empty cell erases nothing.',
  },
  expenses: {
    title: 'Import expenses',
    needed: 'Date and amount',
    optional: 'Unit number, category, vendor',
    onRepeats: 'Fuel card statements work as they are. Importing a file again adds nothing.',
  },
};
