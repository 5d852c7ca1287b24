import { dateRangeSchema } from '@dutylane/domain/api/queries';
import type { DateRange } from '@dutylane/domain/calendar/dates';
import {
  EXPORT_PERMISSIONS,
  exportFileName,
  type ExportYear,
  exportYearSchema,
} from '@dutylane/domain/spreadsheets/export';
import type { Table } from '@dutylane/domain/spreadsheets/export-tables';
import { NEEDS_GUARD } from '@dutylane/domain/spreadsheets/formulas';
import { Controller, Get, StreamableFile } from '@nestjs/common';
import Papa from 'papaparse';
import { Allow, type Caller, Sender } from '../http/access';
import { ValidQuery } from '../http/input';
import { ExportsService } from './exports.service';

/** Without the byte-order mark, Excel garbles every accent. */
function csvFile(name: string, table: Table): StreamableFile {
  const csv = Papa.unparse(table, { escapeFormulae: NEEDS_GUARD });
  return new StreamableFile(Buffer.from(`${Papa.BYTE_ORDER_MARK}${csv}\r\n`), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${name}"`,
  });
}

@Controller('exports')
export class ExportsController {
  constructor(private readonly tables: ExportsService) {}

  @Get('hours')
  @Allow(EXPORT_PERMISSIONS.hours)
  async hours(
    @Sender() caller: Caller,
    @ValidQuery(dateRangeSchema) range: DateRange,
  ): Promise<StreamableFile> {
    return csvFile(exportFileName('hours', range), await this.tables.hours(caller, range));
  }

  @Get('timeoff')
  @Allow(EXPORT_PERMISSIONS.timeoff)
  async timeOff(
    @Sender() caller: Caller,
    @ValidQuery(exportYearSchema) { year }: ExportYear,
  ): Promise<StreamableFile> {
    return csvFile(exportFileName('timeoff', { year }), await this.tables.timeOff(caller, year));
  }

  @Get('vehicles')
  @Allow(EXPORT_PERMISSIONS.vehicles)
  async vehicles(@Sender() caller: Caller): Promise<StreamableFile> {
    return csvFile(exportFileName('vehicles'), await this.tables.vehicles(caller));
  }

  @Get('expenses')
  @Allow(EXPORT_PERMISSIONS.expenses)
  async expenses(
    @Sender() caller: Caller,
    @ValidQuery(exportYearSchema) { year }: ExportYear,
  ): Promise<StreamableFile> {
    return csvFile(exportFileName('expenses', { year }), await this.tables.expenses(caller, year));
  }
}
