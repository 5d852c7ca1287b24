import {
  type ImportOptions,
  importOptionsSchema,
  type ImportReport,
} from '@dutylane/domain/spreadsheets/import';
import { Controller } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, ValidQuery } from '../http/input';
import { CsvBody } from './csv-body';
import { expenseImporter } from './expense-importer';
import { ImportsService } from './imports.service';
import { memberImporter } from './member-importer';
import { vehicleImporter } from './vehicle-importer';

@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Action('vehicles')
  @Allow('fleet.manage')
  vehicles(
    @Sender() caller: Caller,
    @CsvBody() file: Buffer,
    @ValidQuery(importOptionsSchema) options: ImportOptions,
  ): Promise<ImportReport> {
    return this.imports.run(caller, vehicleImporter, file, options);
  }

  @Action('members')
  @Allow('team.manage')
  members(
    @Sender() caller: Caller,
    @CsvBody() file: Buffer,
    @ValidQuery(importOptionsSchema) options: ImportOptions,
  ): Promise<ImportReport> {
    return this.imports.run(caller, memberImporter, file, options);
  }

  @Action('expenses')
  @Allow('fleet.manage')
  expenses(
    @Sender() caller: Caller,
    @CsvBody() file: Buffer,
    @ValidQuery(importOptionsSchema) options: ImportOptions,
  ): Promise<ImportReport> {
    return this.imports.run(caller, expenseImporter, file, options);
  }
}
