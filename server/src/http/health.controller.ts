import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { Allow } from './access';

@Controller('health')
export class HealthController {
  constructor(private readonly db: Database) {}

  @Get()
  @Allow('anyone')
  async check(): Promise<{ status: 'ok' }> {
    await this.db.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
