import * as yup from 'yup';
import * as field from '../api/fields';
import type { Page } from '../api/page';

export const alertTargetSchema = yup.object({
  type: field.choice('Type', ['shift', 'day', 'timeoff', 'issue', 'vehicle']).required(),
  id: field.text('Id', 36).required(),
});
/** The record that an alert opens. A `day` is a date on the schedule, and its id is that date. */
export type AlertTarget = yup.InferType<typeof alertTargetSchema>;

export interface Alert {
  id: string;
  /** Later alerts have higher numbers. */
  number: number;
  title: string;
  body: string;
  target: AlertTarget;
  createdAt: string;
  readAt: string | null;
}

export interface AlertPage extends Page<Alert> {
  unreadCount: number;
}

/** `through` is the newest alert's number, so a late replay leaves newer alerts unread. */
export const readAllSchema = yup.object({
  through: field.wholeNumber('Through', 0, Number.MAX_SAFE_INTEGER),
});
export type ReadAll = yup.InferType<typeof readAllSchema>;

export const deviceTokenSchema = yup.object({
  platform: field.choice('Platform', ['ios', 'android']).required(),
  token: field.text('Token', 512).required(),
});
export type DeviceToken = yup.InferType<typeof deviceTokenSchema>;

export interface PushStatus {
  /** Whether the server has a relay, without which a closed app hears nothing. */
  delivers: boolean;
}
