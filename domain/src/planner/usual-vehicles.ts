import type { Work } from '../async/work';
import type { Duty, Roster } from '../schedule/roster';
import { withBestVehicle } from '../schedule/rulebook';

/** Where two drivers share a vehicle, the duty that comes first gets it. */
export function* giveUsualVehicles(duties: Duty[], roster: Roster): Work<Duty[]> {
  const equipped: Duty[] = [];
  for (const duty of duties) {
    const withVehicle = withBestVehicle(duty, roster);
    if (withVehicle.vehicleId) {
      roster.remove(duty);
      roster.add(withVehicle);
    }
    equipped.push(withVehicle);
    yield;
  }
  return equipped;
}
