import { alertTargetSchema } from '@dutylane/domain/alerts/alert';
import { validate } from '@dutylane/domain/api/validate';
import * as Push from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from './device';

async function isAllowed(mayAsk: boolean): Promise<boolean> {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Push.setNotificationChannelAsync('alerts', {
      name: 'Alerts',
      importance: Push.AndroidImportance.HIGH,
    });
  }
  const current = await Push.getPermissionsAsync();
  if (current.granted || !mayAsk || !current.canAskAgain) return current.granted;
  return (await Push.requestPermissionsAsync()).granted;
}

export const notifications: Notifications = {
  async token({ mayAsk }) {
    try {
      if (!(await isAllowed(mayAsk))) return null;
      const token = await Push.getDevicePushTokenAsync();
      return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(token.data) };
    } catch {
      // It throws in a build that has no push credentials.
      return null;
    }
  },

  onTap(listener) {
    const open = (response: Push.NotificationResponse | null): void => {
      if (!response) return;
      Push.clearLastNotificationResponse();
      const target = validate(
        alertTargetSchema,
        response.notification.request.content.data?.target,
      );
      if (target.valid) listener(target.value);
    };
    open(Push.getLastNotificationResponse());
    const subscription = Push.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  onArrival(listener) {
    const subscription = Push.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },
};
