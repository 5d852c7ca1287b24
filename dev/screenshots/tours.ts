import type { DEMO_LOGINS } from '../demo/logins';

/** The taps that lead from Schedule to a screen. */
type Tour = Record<string, (string | RegExp)[]>;

const PENDING_REQUEST = /Ben Okafor.*Pending/;
const GROUNDED_VEHICLE = ['Fleet', /Unit 12/];
const BRAKE_ISSUE = [...GROUNDED_VEHICLE, /Brakes/];
const A_DRIVER = ['Team', /Ana Ruiz/];

/** The screens that each role reaches in the demo company. */
export const TOURS: Record<keyof typeof DEMO_LOGINS, Tour> = {
  admin: {
    schedule: [],
    alerts: [/^Alerts/],
    attention: [/Needs attention/],
    'find-cover': [/Needs attention/, /Needs \d+ driver/],
    spares: [/Needs attention/, /Unit 12/],
    shift: ['Next week', /14:00 Ana Ruiz/],
    'sick-call': ['Next week', /14:00 Ana Ruiz/, /^Sick/],
    'shift-editor': ['Add shift', 'Save shift'],
    rules: ['Recurring rules'],
    'rule-editor': ['Recurring rules', /Morning/],
    generated: ['Recurring rules', 'Generate'],
    'time-off-queue': ['Time Off'],
    review: ['Time Off', PENDING_REQUEST],
    deny: ['Time Off', PENDING_REQUEST, 'Deny'],
    team: ['Team'],
    member: A_DRIVER,
    'member-editor': [...A_DRIVER, 'Edit'],
    allowances: [...A_DRIVER, /Allowances/],
    'allowance-editor': [...A_DRIVER, /Allowances/, /Vacation/],
    'reset-code': [...A_DRIVER, 'Reset password'],
    invites: ['Team', 'Invites'],
    invite: ['Team', 'Invites', /Open/],
    'company-settings': ['Profile', 'Company settings'],
    'delete-company': ['Profile', 'Company settings', 'Delete company'],
    types: ['Profile', 'Types of time off'],
    'type-editor': ['Profile', 'Types of time off', 'Add type'],
    holidays: ['Profile', 'Company holidays'],
    'holiday-editor': ['Profile', 'Company holidays', 'Add holiday'],
    export: ['Profile', /Export/],
  },
  fleet: {
    fleet: ['Fleet'],
    vehicle: ['Fleet', /Unit 7/, 'Previous year'],
    'vehicle-editor': [...GROUNDED_VEHICLE, 'Edit'],
    'return-to-service': [...GROUNDED_VEHICLE, 'Return to service'],
    issues: ['Fleet', /Open issues/],
    issue: BRAKE_ISSUE,
    photo: [...BRAKE_ISSUE, 'Photo 1'],
    'issue-note': [...BRAKE_ISSUE, 'Add note'],
    'close-repair': [...BRAKE_ISSUE, 'Resolve'],
    'expense-editor': [...BRAKE_ISSUE, 'Add expense'],
    expenses: ['Fleet', 'All expenses', 'Previous year'],
    import: ['Fleet', 'Import vehicles'],
    colleagues: ['Team'],
  },
  driver: {
    'own-schedule': [],
    'own-shift': [/Next shift/],
    'time-off': ['Time Off'],
    'request-form': ['Time Off', 'Request time off'],
    vehicles: ['Vehicles'],
    report: ['Vehicles', 'Report an issue'],
    'vehicle-picker': ['Vehicles', 'Report an issue', 'Vehicle'],
    profile: ['Profile'],
    availability: ['Profile', /availability/],
    'calendar-feed': ['Profile', /Calendar feed/],
    'change-password': ['Profile', 'Change password'],
    'delete-account': ['Profile', 'Delete account'],
  },
};

/** The README's pictures, each a row of screens. */
export const README_ROWS = {
  dispatcher: ['schedule', 'find-cover', 'review', 'fleet'],
  driver: ['sign-in', 'own-schedule', 'time-off', 'report'],
};
