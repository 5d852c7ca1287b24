import type { Alert, AlertPage, DeviceToken, PushStatus } from '@dutylane/domain/alerts/alert';
import { type Change, changesOf, type Command } from './change';
import { type Read, withChanges } from './read';

const changes = changesOf<Alert>('alert', '/alerts');
/** The id under which "Mark all read" shows, since it changes no one alert. */
const ALL = 'all';

function countUnread(items: Alert[]): number {
  return items.filter((alert) => !alert.readAt).length;
}

export const alerts: Read<AlertPage> = {
  path: '/alerts',
  overlay(page, pending) {
    if (!page) return page;
    const single = pending.filter((change) => change.id !== ALL);
    const items = withChanges(page.items, single, { subject: 'alert' });
    const newestRead = pending.findLast((change) => change.id === ALL)?.value as Alert | undefined;
    if (!newestRead) {
      return {
        ...page,
        items,
        unreadCount: page.unreadCount - countUnread(page.items) + countUnread(items),
      };
    }
    const read = items.map((alert) =>
      alert.number <= newestRead.number ? { ...alert, readAt: newestRead.readAt } : alert,
    );
    return { ...page, items: read, unreadCount: countUnread(read) };
  },
};

export function markRead(alert: Alert, now: Date): Change {
  return {
    ...changes.act('Reading an alert', { ...alert, readAt: now.toISOString() }, 'read'),
    minor: true,
  };
}

export function dismiss(alert: Alert): Change {
  const change = changes.act('Dismissing an alert', alert, 'dismiss');
  return { ...change, record: { subject: 'alert', id: alert.id, value: null }, minor: true };
}

export function markAllRead(newest: Alert, now: Date): Change {
  return {
    label: 'Marking all alerts read',
    method: 'POST',
    path: '/alerts/read',
    body: { through: newest.number },
    record: { subject: 'alert', id: ALL, value: { ...newest, readAt: now.toISOString() } },
    minor: true,
  };
}

export const pushStatus: Read<PushStatus> = { path: '/me/push' };

export function registerToken(body: DeviceToken): Command<PushStatus> {
  return { method: 'PUT', path: '/me/push', body };
}
