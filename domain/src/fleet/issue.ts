import * as yup from 'yup';
import * as field from '../api/fields';
import { pageQuerySchema } from '../api/queries';
import { amountCents, vendor } from './expense';

export const MAX_PHOTOS = 3;
/** Photos are resized to this many pixels on their longer side, on the phone and on the server. */
export const PHOTO_EDGE = 1600;
export const MAX_DESCRIPTION_LENGTH = 1000;

export const ISSUE_CATEGORIES = ['brakes', 'tires', 'engine', 'lights', 'body', 'other'] as const;
export type IssueCategory = (typeof ISSUE_CATEGORIES)[number];
export const ISSUE_CATEGORY_NAMES: Record<IssueCategory, string> = {
  brakes: 'Brakes',
  tires: 'Tires',
  engine: 'Engine',
  lights: 'Lights',
  body: 'Body',
  other: 'Other',
};

export const SEVERITIES = ['low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];
const SEVERITY_NAMES: Record<Severity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

/** In the only order that an issue may move through them. */
export const ISSUE_STATUSES = ['open', 'acknowledged', 'in_repair', 'resolved'] as const;
export type IssueStatus = (typeof ISSUE_STATUSES)[number];
export const ISSUE_STATUS_NAMES: Record<IssueStatus, string> = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  in_repair: 'In repair',
  resolved: 'Resolved',
};

export interface IssueNote {
  at: string;
  by: string;
  note: string;
}

export interface IssueMove extends IssueNote {
  status: IssueStatus;
}

export interface Issue {
  id: string;
  companyId: string;
  vehicleId: string;
  reportedBy: string;
  category: IssueCategory;
  severity: Severity;
  description: string;
  /** API paths, each of which needs the bearer token. */
  photoPaths: string[];
  status: IssueStatus;
  history: IssueMove[];
  notes: IssueNote[];
  createdAt: string;
}

export function statusesAfter(status: IssueStatus): IssueStatus[] {
  return ISSUE_STATUSES.slice(ISSUE_STATUSES.indexOf(status) + 1);
}

/** Whether the issue is a reason to keep its vehicle off the road. */
export function isGrounding(issue: Pick<Issue, 'severity' | 'status'>): boolean {
  return issue.severity === 'high' && issue.status !== 'resolved';
}

/** "Brakes · High" */
export function issueLabel(issue: Pick<Issue, 'category' | 'severity'>): string {
  return `${ISSUE_CATEGORY_NAMES[issue.category]} · ${SEVERITY_NAMES[issue.severity]}`;
}

export const newIssueSchema = yup.object({
  id: field.id('Id'),
  vehicleId: field.id('Vehicle').required('Choose the vehicle.'),
  category: field.choice('Category', ISSUE_CATEGORIES).required('Choose a category.'),
  severity: field.choice('Severity', SEVERITIES).required('Choose how bad it is.'),
  description: field.text('Description', MAX_DESCRIPTION_LENGTH).required('Say what is wrong.'),
});
export type NewIssue = yup.InferType<typeof newIssueSchema>;

const note = field.text('Note', MAX_DESCRIPTION_LENGTH);

export const statusMoveSchema = yup.object({
  status: field.choice('Status', ISSUE_STATUSES).required(),
  note,
});
export type StatusMove = yup.InferType<typeof statusMoveSchema>;

export const newNoteSchema = yup.object({ note: note.required() });
export type NewNote = yup.InferType<typeof newNoteSchema>;

/** Resolves an issue, records what the repair cost and returns the vehicle to service, at once. */
export const repairClosingSchema = yup.object({
  note,
  amountCents: amountCents.nullable(),
  vendor,
  returnToService: field.flag('Return to service'),
});
export type RepairClosing = yup.InferType<typeof repairClosingSchema>;

export const issueQuerySchema = pageQuerySchema.shape({
  vehicleId: field.id('Vehicle'),
  reportedBy: field.id('Reporter'),
  resolved: field.flag('Resolved'),
});
export type IssueQuery = yup.InferType<typeof issueQuerySchema>;
