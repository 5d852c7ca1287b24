import { Module } from '@nestjs/common';
import { BalancesController } from './balances.controller';
import { BalancesService } from './balances.service';
import { RequestsController } from './requests.controller';
import { RequestsService } from './requests.service';
import { ReviewService } from './review.service';
import { TypesController } from './types.controller';
import { TypesService } from './types.service';

@Module({
  // Routes match in this order, and /timeoff/:id would also match /timeoff/types.
  controllers: [TypesController, BalancesController, RequestsController],
  providers: [TypesService, BalancesService, RequestsService, ReviewService],
})
export class TimeOffModule {}
