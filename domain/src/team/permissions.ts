export const ROLES = ['admin', 'fleet', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  admin: 'Admin',
  fleet: 'Fleet manager',
  driver: 'Driver',
};

/** Who may do what. The server's guard and the app's tabs both read this table. */
const HOLDERS = {
  /** See the schedule and the vehicles; set own shifts, ask for time off, report an issue. */
  'company.use': ['admin', 'fleet', 'driver'],
  'company.manage': ['admin'],
  'team.view': ['admin', 'fleet'],
  'team.manage': ['admin'],
  'schedule.manage': ['admin'],
  'timeOff.manage': ['admin'],
  /** Vehicles, issues, expenses and reminders, and the vehicle on anyone's shift. */
  'fleet.manage': ['admin', 'fleet'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof HOLDERS;

export function rolesWith(permission: Permission): Role[] {
  return HOLDERS[permission];
}

export function can(member: { role: Role }, permission: Permission): boolean {
  return rolesWith(permission).includes(member.role);
}
