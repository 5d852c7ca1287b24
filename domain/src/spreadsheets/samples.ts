import type { ImportKind } from './import';

/** Files to start from. The expenses are those of the sample vehicles. */
export const SAMPLE_FILES: Record<ImportKind, string> = {
  vehicles: `Unit number,Plate,Make and model,Year,Registration expiry,Next inspection
12,7KD 412,Ford Transit,2021,2027-09-30,2027-11-15
14,8LM 207,Ram ProMaster,2023,2028-02-29,
`,
  members: `Name,Role,Phone,Weekly limit
Ana Ruiz,Driver,312 555 0142,40
Ben Okafor,Fleet manager,312 555 0177,
`,
  expenses: `Date,Unit number,Category,Amount,Vendor
2027-01-04,12,Fuel,61.40,Lakeside Fuel
2027-01-05,14,Repair,450.00,Northside Brakes
`,
};
