import type { Vehicle } from '@dutylane/domain/fleet/vehicle';
import type { Invite } from '@dutylane/domain/team/invite';
import type { Member } from '@dutylane/domain/team/member';
import { type ApiClient, signUp } from '../api-client';
import { named, type Team } from './demo';
import { DEMO_LOGINS } from './logins';
import { ADMIN_PHONE, INVITED_PERSON, PEOPLE } from './people-data';

function invite(admin: ApiClient, { role, uid }: Member): Promise<Invite> {
  return admin.post('/invites', { role, memberUid: uid });
}

async function join(admin: ApiClient, member: Member, email: string): Promise<ApiClient> {
  const { code } = await invite(admin, member);
  const { password } = DEMO_LOGINS.driver;
  const client = await signUp(admin.baseUrl, { name: member.displayName, email, password });
  await client.post('/company/join', { code });
  return client;
}

export async function seedTeam(admin: ApiClient, vehicles: Map<string, Vehicle>): Promise<Team> {
  const team: Team = { members: new Map(), clients: new Map() };
  for (const { name, email, role = 'driver', phone, usualUnit, maxHoursPerWeek } of PEOPLE) {
    const member = await admin.post<Member>('/members', {
      displayName: name,
      role,
      phone,
      maxHoursPerWeek,
      usualVehicleId: usualUnit && named(vehicles, usualUnit).id,
    });
    team.members.set(name, member);
    if (email) team.clients.set(name, await join(admin, member, email));
  }

  await admin.patch('/me', { phone: ADMIN_PHONE });
  await invite(admin, named(team.members, INVITED_PERSON));
  await admin.post('/invites', { role: 'driver' });
  return team;
}
