import { Module } from '@nestjs/common';
import { GenerationController } from '../generation/generation.controller';
import { GenerationService } from '../generation/generation.service';
import { CoverageController } from './coverage.controller';
import { CoverageService } from './coverage.service';
import { HolidaysController } from './holidays.controller';
import { HolidaysService } from './holidays.service';
import { RulesController } from './rules.controller';
import { RulesService } from './rules.service';
import { ShiftsController } from './shifts.controller';
import { ShiftsService } from './shifts.service';

@Module({
  controllers: [
    ShiftsController,
    CoverageController,
    RulesController,
    GenerationController,
    HolidaysController,
  ],
  providers: [ShiftsService, CoverageService, RulesService, GenerationService, HolidaysService],
})
export class SchedulingModule {}
