import { validate } from '../api/validate';
import { groupBy } from '../lists/group-by';
import { type Member, newMemberSchema } from '../team/member';
import { ROLE_NAMES } from '../team/permissions';
import { looseKey } from './cells';
import type { MemberValues } from './member-file';
import { emptyPlan, type Plan, planUpdate } from './plan';
import type { ReadRow } from './read-rows';

type Details = Pick<MemberValues, 'role' | 'phone' | 'maxHoursPerWeek'>;
export type ImportedMember = Details & Pick<Member, 'displayName' | 'role' | 'active'>;
export type MemberPlan = Plan<ImportedMember, Member>;

interface Person {
  row: number;
  displayName: string;
  /** The field that an objection to the name points at. */
  nameField: keyof MemberValues;
  active: boolean;
  details: Details;
}

const nameSchema = newMemberSchema.pick(['displayName']);

const nameKey = (person: { displayName: string }): string => looseKey(person.displayName);
const phoneKey = ({ phone = '' }: { phone?: string }): string => phone.replace(/\D/g, '');

/** Beside a "Surname" column, "Name" can hold either the whole name or only the first. */
function wholeName(name = '', firstName = name, lastName = ''): string {
  const [whole, last] = [looseKey(name), looseKey(lastName)];
  const isWhole = last ? whole.endsWith(` ${last}`) || whole.startsWith(`${last},`) : whole !== '';
  return isWhole ? name : `${firstName} ${lastName}`.trim();
}

function personIn({ row, values }: ReadRow<MemberValues>): Person {
  const { displayName, firstName, lastName, status, ...details } = values;
  return {
    row,
    displayName: wholeName(displayName, firstName, lastName),
    nameField: displayName ? 'displayName' : 'firstName',
    active: status !== 'inactive',
    details,
  };
}

function objectToName(plan: MemberPlan, { row, nameField }: Person, message: string): void {
  plan.objections.push({ row, field: nameField, message });
}

/** Rows with one name are different people only if each has a phone number of its own. */
function distinctByPhone(plan: MemberPlan, namesakes: Person[]): Map<string, Person> {
  const people = new Map<string, Person>();
  for (const person of namesakes) {
    const phone = phoneKey(person.details);
    const [first] = people.values();
    const earlier = phone ? (people.get(phone) ?? people.get('')) : first;
    if (earlier) {
      const message = `${person.displayName} is also in row ${earlier.row}. If they are two people, give each their own phone number.`;
      objectToName(plan, person, message);
    } else {
      people.set(phone, person);
    }
  }
  return people;
}

function planNew(plan: MemberPlan, person: Person): void {
  const { displayName, active, details } = person;
  if (validate(nameSchema, { displayName }).valid) {
    plan.toAdd.push({ role: 'driver', ...details, displayName, active });
  } else {
    objectToName(plan, person, 'The first and last name are too long together.');
  }
}

/**
 * A matching name is too weak a reason to change what someone who signs in may do. This also
 * keeps a file from demoting the last admin.
 */
function planChange(plan: MemberPlan, { row, details }: Person, member: Member): void {
  if (member.accountId && details.role && details.role !== member.role) {
    const message = `${member.displayName} has joined as ${ROLE_NAMES[member.role]}. Change their role in the app.`;
    plan.objections.push({ row, field: 'role', message });
  } else {
    planUpdate(plan, member, details);
  }
}

function planNamesakes(plan: MemberPlan, rows: Person[], members: Member[]): void {
  const people = distinctByPhone(plan, rows);
  const membersByPhone = groupBy(members, phoneKey);
  const isUniqueName = people.size === 1 && members.length === 1;
  const listsEveryMember = members.every((member) => people.has(phoneKey(member)));

  for (const [phone, person] of people) {
    const [member, another] = isUniqueName ? members : (membersByPhone.get(phone) ?? []);
    if (member && !another) {
      planChange(plan, person, member);
    } else if (!member && listsEveryMember) {
      planNew(plan, person);
    } else {
      const message = `More than one person is called ${person.displayName}, and the phone number doesn’t say which this is.`;
      objectToName(plan, person, message);
    }
  }
}

export function planMembers(rows: ReadRow<MemberValues>[], team: Member[]): MemberPlan {
  const plan: MemberPlan = emptyPlan();
  const teamByName = groupBy(team, nameKey);
  for (const [name, namesakes] of groupBy(rows.map(personIn), nameKey)) {
    planNamesakes(plan, namesakes, teamByName.get(name) ?? []);
  }
  return plan;
}
