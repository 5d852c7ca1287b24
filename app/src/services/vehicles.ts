import {
  type ListedVehicle,
  type NewVehicle,
  type ReturnToService,
  unitLabel,
  type VehicleEdit,
} from '@dutylane/domain/fleet/vehicle';
import { type Change, changesOf, type Origin } from './change';
import { listRead } from './read';

const changes = changesOf<ListedVehicle>('vehicle', '/vehicles');

export const vehicles = listRead<ListedVehicle>('/vehicles', { subject: 'vehicle' });

export function addVehicle(input: NewVehicle, { id, company }: Origin): Change {
  const vehicle: ListedVehicle = {
    plate: '',
    makeModel: '',
    year: null,
    registrationExpiry: null,
    nextInspection: null,
    ...input,
    id,
    companyId: company.id,
    status: 'active',
    openIssues: 0,
    version: 1,
  };
  return changes.add(`New vehicle: ${unitLabel(vehicle)}`, vehicle, { ...input, id });
}

export function editVehicle(vehicle: ListedVehicle, edit: VehicleEdit): Change {
  return changes.edit(`Changes to ${unitLabel(vehicle)}`, { ...vehicle, ...edit }, edit);
}

export function retire(vehicle: ListedVehicle): Change {
  return changes.act(`Retiring ${unitLabel(vehicle)}`, { ...vehicle, status: 'retired' }, 'retire');
}

export function takeOutOfService(vehicle: ListedVehicle): Change {
  const label = `Taking ${unitLabel(vehicle)} out of service`;
  return {
    ...changes.act(label, { ...vehicle, status: 'out_of_service' }, 'take-out-of-service'),
    urgent: true,
  };
}

export function returnToService(vehicle: ListedVehicle, body: ReturnToService = {}): Change {
  return changes.act(
    `Returning ${unitLabel(vehicle)} to service`,
    { ...vehicle, status: 'active' },
    'return-to-service',
    body,
  );
}
