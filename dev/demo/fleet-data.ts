import type { ExpenseCategory } from '@dutylane/domain/fleet/expense';
import type { NewIssue, StatusMove } from '@dutylane/domain/fleet/issue';

type DemoVehicle = [
  unitNumber: string,
  year: number,
  makeModel: string,
  plate: string,
  daysToRegistration: number,
  daysToInspection: number,
];

/** Unit 21 is nobody's usual vehicle, which makes it the spare. */
export const VEHICLES: DemoVehicle[] = [
  ['2', 2014, 'Ford E-350', '118 204 B', 48, 95],
  ['4', 2020, 'Ford Transit 250', '274 913 B', 212, 74],
  ['7', 2023, 'Mercedes-Benz Sprinter', '391 558 B', 158, 121],
  ['9', 2021, 'Ram ProMaster 2500', '305 176 B', 7, 143],
  ['12', 2021, 'Ford Transit 350', '318 442 B', 266, 88],
  ['14', 2022, 'Isuzu NPR-HD', '52 807 F', 301, 167],
  ['15', 2019, 'Isuzu NPR-HD', '47 219 F', 94, -4],
  ['18', 2024, 'Hino 195', '61 330 F', 187, 24],
  ['21', 2022, 'Ford Transit 350', '342 675 B', 240, 152],
  ['30', 2022, 'Freightliner M2 106', '28 461 H', 129, 109],
  ['31', 2023, 'Freightliner M2 106', '30 094 H', 333, 178],
  ['32', 2020, 'International MV607', '24 758 H', 276, 66],
];

export const RETIRED_UNIT = '2';

interface DemoIssue extends Omit<NewIssue, 'vehicleId'> {
  unit: string;
  by: string;
  moves: StatusMove[];
  hasPhoto?: boolean;
  repair?: { amountCents: number; vendor: string };
}

export const ISSUES: DemoIssue[] = [
  {
    unit: '7',
    by: 'Ana Ruiz',
    category: 'tires',
    severity: 'medium',
    description: 'Rear left tire loses about 10 psi overnight.',
    moves: [
      { status: 'in_repair', note: 'Screw in the shoulder, so it cannot be patched.' },
      { status: 'resolved', note: 'New tire fitted and balanced.' },
    ],
    repair: { amountCents: 23850, vendor: 'Cicero Tire' },
  },
  {
    unit: '12',
    by: 'Ben Okafor',
    category: 'lights',
    severity: 'low',
    description: 'Right low beam is out.',
    moves: [{ status: 'resolved', note: 'Replaced both bulbs.' }],
    repair: { amountCents: 4870, vendor: 'Halsted Auto Parts' },
  },
  {
    unit: '31',
    by: 'Jorge Medina',
    category: 'engine',
    severity: 'medium',
    description: 'Check-engine light came on near Joliet. No loss of power.',
    moves: [
      { status: 'acknowledged' },
      { status: 'in_repair', note: 'Exhaust sensor is on order. Fine to drive until it comes.' },
    ],
  },
  {
    unit: '7',
    by: 'Ana Ruiz',
    category: 'body',
    severity: 'low',
    description: 'Sliding door sticks halfway and needs a hard pull.',
    moves: [{ status: 'acknowledged', note: 'Will grease the track at the next service.' }],
  },
  {
    unit: '14',
    by: 'Elena Petrova',
    category: 'other',
    severity: 'low',
    description: 'Liftgate is slow to rise with a full pallet.',
    moves: [],
  },
  {
    unit: '12',
    by: 'Ben Okafor',
    category: 'brakes',
    severity: 'high',
    description: 'Grinding from the front left, and it pulls when braking. The disc is scored.',
    moves: [],
    hasPhoto: true,
  },
];

interface RunningCost {
  category: ExpenseCategory;
  vendor: string;
  typicalCents: number;
  everyDays: number;
}

/** What each vehicle has cost over the past year. */
export const RUNNING_COSTS: RunningCost[] = [
  { category: 'fuel', vendor: 'Prairie Fuel', typicalCents: 38000, everyDays: 21 },
  { category: 'repair', vendor: 'Archer Truck Service', typicalCents: 52000, everyDays: 110 },
  { category: 'inspection', vendor: 'Westside Safety Lane', typicalCents: 6500, everyDays: 182 },
  { category: 'registration', vendor: 'Secretary of State', typicalCents: 21800, everyDays: 365 },
];
