import type { Page } from '@dutylane/domain/api/page';
import {
  type ListedVehicle,
  type NewVehicle,
  newVehicleSchema,
  type ReturnToService,
  returnToServiceSchema,
  type Vehicle,
  type VehicleEdit,
  vehicleEditSchema,
} from '@dutylane/domain/fleet/vehicle';
import { Controller, Get, Patch, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id, ValidBody } from '../http/input';
import { VehiclesService } from './vehicles.service';

@Controller('vehicles')
export class VehiclesController {
  constructor(private readonly vehicles: VehiclesService) {}

  @Get()
  @Allow('company.use')
  list(@Sender() caller: Caller): Promise<Page<ListedVehicle>> {
    return this.vehicles.list(caller);
  }

  @Get(':id')
  @Allow('company.use')
  find(@Sender() caller: Caller, @Id() id: string): Promise<Vehicle> {
    return this.vehicles.find(caller, id);
  }

  @Post()
  @Allow('fleet.manage')
  add(
    @Sender() caller: Caller,
    @ValidBody(newVehicleSchema) vehicle: NewVehicle,
  ): Promise<Vehicle> {
    return this.vehicles.add(caller, vehicle);
  }

  @Patch(':id')
  @Allow('fleet.manage')
  edit(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(vehicleEditSchema) edit: VehicleEdit,
  ): Promise<Vehicle> {
    return this.vehicles.edit(caller, id, edit);
  }

  @Action(':id/retire')
  @Allow('fleet.manage')
  retire(@Sender() caller: Caller, @Id() id: string): Promise<Vehicle> {
    return this.vehicles.takeOffTheRoad(caller, id, 'retired');
  }

  @Action(':id/take-out-of-service')
  @Allow('fleet.manage')
  takeOutOfService(@Sender() caller: Caller, @Id() id: string): Promise<Vehicle> {
    return this.vehicles.takeOffTheRoad(caller, id, 'out_of_service');
  }

  @Action(':id/return-to-service')
  @Allow('fleet.manage')
  returnToService(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(returnToServiceSchema) { reason }: ReturnToService,
  ): Promise<Vehicle> {
    return this.vehicles.returnToService(caller, id, reason);
  }
}
