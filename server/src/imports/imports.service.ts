import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { SheetRow } from '@dutylane/domain/spreadsheets/header';
import type { ImportOptions, ImportReport } from '@dutylane/domain/spreadsheets/import';
import { checkColumnChoices, type Layout, layoutOf } from '@dutylane/domain/spreadsheets/layout';
import { emptyPlan } from '@dutylane/domain/spreadsheets/plan';
import { RowReader } from '@dutylane/domain/spreadsheets/read-rows';
import { reportOf, withoutExamples } from '@dutylane/domain/spreadsheets/report';
import { Injectable } from '@nestjs/common';
import { CompanyData } from '../database/company-data';
import { inBatches } from '../database/rows';
import type { Caller } from '../http/access';
import { refuseIfAny } from '../http/refusal';
import type { Importer } from './importer';
import { readSheet } from './read-sheet';

async function readRows<Values>(layout: Layout, rows: SheetRow[]): Promise<RowReader<Values>> {
  const reader = new RowReader<Values>(layout);
  for (const batch of inBatches(rows)) {
    await letOthersRun();
    for (const row of batch) reader.add(row);
  }
  return reader;
}

@Injectable()
export class ImportsService {
  constructor(private readonly data: CompanyData) {}

  /** The file is read before the company's lock is taken, and a preview never takes it. */
  async run<Values, New, Stored>(
    caller: Caller,
    importer: Importer<Values, New, Stored>,
    file: Buffer,
    options: ImportOptions,
  ): Promise<ImportReport> {
    const sheet = readSheet(importer.format, file);
    refuseIfAny(checkColumnChoices(importer.format, sheet, options));

    const layout = layoutOf(importer.format, sheet, options);
    if (options.dryRun && layout.questions.length > 0) return reportOf(layout, [], emptyPlan());
    refuseIfAny(layout.questions);

    const { rows, problems } = await readRows<Values>(layout, sheet.rows);
    if (options.dryRun) {
      return reportOf(layout, problems, await importer.plan(this.data.view(caller), rows, options));
    }
    return this.data.write(caller, async (write) => {
      const plan = await importer.plan(write, rows, options);
      await importer.save(write, plan);
      return withoutExamples(reportOf(layout, problems, plan));
    });
  }
}
