import type { Issue } from '@dutylane/domain/fleet/issue';
import * as issuesApi from '../../services/issues';
import type { Shown } from '../../services/read';
import { type Reading, useRead } from '../shared/useRead';

/**
 * A vehicle's open issues. The whole fleet's are always saved, so they show with no signal. Only a
 * fleet with more than one page of them needs to ask by vehicle.
 */
export function useOpenIssues(vehicleId: string | null): Reading<Shown<Issue>[]> {
  const ofFleet = useRead(issuesApi.issues({ resolved: false }));
  const ofVehicle = useRead(
    vehicleId && ofFleet.data?.nextCursor ? issuesApi.issues({ vehicleId, resolved: false }) : null,
  );
  const issues = (ofVehicle.data ?? ofFleet.data)?.items;
  return {
    data: issues?.filter((issue) => issue.vehicleId === vehicleId),
    failure: ofFleet.failure,
  };
}
