import type { Page } from '@dutylane/domain/api/page';
import {
  isGrounding,
  type Issue,
  issueLabel,
  type IssueQuery,
  type NewIssue,
  type RepairClosing,
  type StatusMove,
} from '@dutylane/domain/fleet/issue';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { Injectable } from '@nestjs/common';
import { not, type SQL } from 'drizzle-orm';
import { membersWith } from '../alerts/new-alert';
import { CompanyData } from '../database/company-data';
import { pageBy } from '../database/paging';
import { only } from '../database/rows';
import { equalsIfGiven, inCompany } from '../database/scope';
import { issues } from '../database/tables/issues';
import type { Caller } from '../http/access';
import { invalidField } from '../http/refusal';
import { insertExpense } from './expense-changes';
import { addNote, moveIssue, noteBy } from './issue-changes';
import { asSeenBy, isUnresolved, isVisibleTo, loadIssue } from './issue-queries';
import { loadVehicle } from './vehicle-queries';
import { returnAfterRepair, takeOffTheRoad } from './vehicle-status';

function filtersOf({ vehicleId, reportedBy, resolved }: IssueQuery): (SQL | undefined)[] {
  const filters = [
    equalsIfGiven(issues.vehicleId, vehicleId),
    equalsIfGiven(issues.reportedBy, reportedBy),
  ];
  if (resolved !== undefined) filters.push(resolved ? not(isUnresolved) : isUnresolved);
  return filters;
}

@Injectable()
export class IssuesService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller, query: IssueQuery): Promise<Page<Issue>> {
    const view = this.data.view(caller);
    const pager = pageBy(issues, 'createdAt', 'desc', query.cursor);
    const rows = await view.db
      .select()
      .from(issues)
      .where(inCompany(view, issues, isVisibleTo(view), ...filtersOf(query), pager.afterCursor))
      .orderBy(...pager.order)
      .limit(pager.limit);
    return pager.pageOf(rows.map((issue) => asSeenBy(view, issue)));
  }

  async find(caller: Caller, id: string): Promise<Issue> {
    const view = this.data.view(caller);
    return asSeenBy(view, await loadIssue(view, id));
  }

  report(caller: Caller, report: NewIssue): Promise<Issue> {
    return this.data.write(caller, async (write) => {
      const vehicle = await loadVehicle(write, report.vehicleId);
      if (vehicle.status === 'retired') {
        throw invalidField('vehicle_unavailable', 'vehicleId', `${unitLabel(vehicle)} is retired.`);
      }

      const issue = only(
        await write.db
          .insert(issues)
          .values({
            ...report,
            companyId: write.company.id,
            reportedBy: write.member.uid,
            history: [{ status: 'open', ...noteBy(write) }],
            createdAt: write.now.toISOString(),
          })
          .returning(),
      );

      const managers = await membersWith(write, 'fleet.manage');
      write.alert({
        to: managers,
        title: `${unitLabel(vehicle)} ${isGrounding(issue) ? 'is out of service' : 'has a new issue'}`,
        body: `${issueLabel(issue)}, reported by ${write.member.displayName}.`,
        target: { type: 'issue', id: issue.id },
      });
      if (isGrounding(issue)) await takeOffTheRoad(write, vehicle, 'out_of_service', managers);
      return issue;
    });
  }

  move(caller: Caller, id: string, move: StatusMove): Promise<Issue> {
    return this.data.write(caller, async (write) =>
      moveIssue(write, await loadIssue(write, id), move),
    );
  }

  addNote(caller: Caller, id: string, note: string): Promise<Issue> {
    return this.data.write(caller, async (write) =>
      addNote(write, await loadIssue(write, id), note),
    );
  }

  close(caller: Caller, id: string, closing: RepairClosing): Promise<Issue> {
    return this.data.write(caller, async (write) => {
      const { note, amountCents, vendor } = closing;
      const issue = await moveIssue(write, await loadIssue(write, id), {
        status: 'resolved',
        note,
      });
      const { vehicleId } = issue;
      if (amountCents) {
        await insertExpense(write, {
          vehicleId,
          issueId: id,
          date: write.today,
          category: 'repair',
          amountCents,
          vendor,
        });
      }
      if (closing.returnToService)
        await returnAfterRepair(write, await loadVehicle(write, vehicleId));
      return issue;
    });
  }
}
