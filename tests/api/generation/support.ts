import { addMember, itemsOf } from '../../support/records';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Adds members named A, B, C and so on, and gives their uids. */
export async function addDrivers(admin, count, fields) {
  const uids = [];
  for (const displayName of 'ABCDEFGH'.slice(0, count)) {
    uids.push((await addMember(admin, { displayName, ...fields })).uid);
  }
  return uids;
}

export const generate = (admin, rule) =>
  admin.post(rule ? `/rules/${rule.id}/generate` : '/rules/generate');

export async function scheduled(admin, from, to = from) {
  const shifts = await itemsOf(admin, `/shifts?from=${from}&to=${to}`);
  return shifts.filter((shift) => shift.status === 'scheduled');
}

export async function driversOn(admin, from, to) {
  return (await scheduled(admin, from, to)).map((shift) => shift.driverUid);
}
