import { type MiddlewareConsumer, Module, type NestModule } from '@nestjs/common';
import { readCsvBody } from './csv-body';
import { ImportsController } from './imports.controller';
import { ImportsService } from './imports.service';

@Module({ controllers: [ImportsController], providers: [ImportsService] })
export class ImportsModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(readCsvBody).forRoutes(ImportsController);
  }
}
