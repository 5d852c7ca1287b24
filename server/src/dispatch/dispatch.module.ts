import { Module } from '@nestjs/common';
import { AttentionController } from './attention.controller';
import { AttentionService } from './attention.service';
import { CoverController } from './cover.controller';
import { CoverService } from './cover.service';
import { OpeningsController } from './openings.controller';
import { OpeningsService } from './openings.service';
import { SickCallsController } from './sick-calls.controller';
import { SickCallsService } from './sick-calls.service';
import { SparesController } from './spares.controller';
import { SparesService } from './spares.service';

@Module({
  controllers: [
    AttentionController,
    CoverController,
    SickCallsController,
    SparesController,
    OpeningsController,
  ],
  providers: [AttentionService, CoverService, SickCallsService, SparesService, OpeningsService],
})
export class DispatchModule {}
