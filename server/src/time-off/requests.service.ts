import type { Page } from '@dutylane/domain/api/page';
import { can } from '@dutylane/domain/team/permissions';
import type { NewRequest, RequestQuery, TimeOffRequest } from '@dutylane/domain/time-off/request';
import { Injectable } from '@nestjs/common';
import { ne } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { pageBy } from '../database/paging';
import { equalsIfGiven, inCompany, type Write } from '../database/scope';
import { requests } from '../database/tables/time-off';
import type { Caller } from '../http/access';
import { conflict, invalidField, type Refusal } from '../http/refusal';
import { loadSubject } from '../team/member-queries';
import { approveRequest, fileRequest, settleRequest, tellAdminsOfRequest } from './request-changes';
import { isVisibleTo, loadRequest, loadType } from './request-queries';

function alreadyDecided(request: TimeOffRequest): Refusal {
  return conflict('already_decided', `This request has already been ${request.status}.`);
}

async function loadPendingRequest(write: Write, id: string): Promise<TimeOffRequest> {
  const request = await loadRequest(write, id);
  if (request.status !== 'pending') throw alreadyDecided(request);
  return request;
}

@Injectable()
export class RequestsService {
  constructor(private readonly data: CompanyData) {}

  /** The pending queue comes soonest first. Every other list comes latest first. */
  async list(
    caller: Caller,
    { status, typeId, memberUid, cursor }: RequestQuery,
  ): Promise<Page<TimeOffRequest>> {
    const view = this.data.view(caller);
    const pager = pageBy(requests, 'startDate', status === 'pending' ? 'asc' : 'desc', cursor);
    const filters = [
      isVisibleTo(view),
      status === 'history'
        ? ne(requests.status, 'pending')
        : equalsIfGiven(requests.status, status),
      equalsIfGiven(requests.typeId, typeId),
      equalsIfGiven(requests.driverUid, memberUid),
    ];
    const rows = await view.db
      .select()
      .from(requests)
      .where(inCompany(view, requests, ...filters, pager.afterCursor))
      .orderBy(...pager.order)
      .limit(pager.limit);
    return pager.pageOf(rows);
  }

  find(caller: Caller, id: string): Promise<TimeOffRequest> {
    return loadRequest(this.data.view(caller), id);
  }

  file(caller: Caller, input: NewRequest): Promise<TimeOffRequest> {
    return this.data.write(caller, async (write) => {
      const member = await loadSubject(write, input.driverUid, 'timeOff.manage');
      const type = await loadType(write, input.typeId);
      if (!member.active)
        throw invalidField('driver_inactive', 'driverUid', `${member.displayName} is deactivated.`);

      const request = await fileRequest(write, member, input);
      await tellAdminsOfRequest(write, request, {
        title: 'New time-off request',
        member: member.displayName,
        type: type.name,
      });
      return request;
    });
  }

  approve(caller: Caller, id: string): Promise<TimeOffRequest> {
    return this.data.write(caller, async (write) =>
      approveRequest(write, await loadPendingRequest(write, id)),
    );
  }

  deny(caller: Caller, id: string, reason: string): Promise<TimeOffRequest> {
    return this.data.write(caller, async (write) =>
      settleRequest(write, await loadPendingRequest(write, id), 'denied', reason),
    );
  }

  /** Cancelling approved time off returns its hours, and restores no shifts. */
  cancel(caller: Caller, id: string): Promise<TimeOffRequest> {
    return this.data.write(caller, async (write) => {
      const request = await loadRequest(write, id);
      if (request.status === 'denied' || request.status === 'cancelled')
        throw alreadyDecided(request);
      if (request.status === 'approved' && !can(write.member, 'timeOff.manage')) {
        throw conflict(
          'already_decided',
          'This request has been approved. Ask an admin to cancel it.',
        );
      }
      return settleRequest(write, request, 'cancelled');
    });
  }
}
