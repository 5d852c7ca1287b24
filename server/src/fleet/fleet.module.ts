import { Module } from '@nestjs/common';
import { ExpensesController } from './expenses.controller';
import { ExpensesService } from './expenses.service';
import { IssuesController } from './issues.controller';
import { IssuesService } from './issues.service';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';
import { VehiclesController } from './vehicles.controller';
import { VehiclesService } from './vehicles.service';

@Module({
  controllers: [VehiclesController, IssuesController, PhotosController, ExpensesController],
  providers: [VehiclesService, IssuesService, PhotosService, ExpensesService],
})
export class FleetModule {}
