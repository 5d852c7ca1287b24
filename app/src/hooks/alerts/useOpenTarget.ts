import type { AlertTarget } from '@dutylane/domain/alerts/alert';
import { useStack } from '../../navigation/routes';

const SCREENS = { shift: 'Shift', timeoff: 'Request', issue: 'Issue', vehicle: 'Vehicle' } as const;

export function useOpenTarget(): (target: AlertTarget) => void {
  const navigation = useStack();
  return ({ type, id }) => {
    if (type === 'day') navigation.navigate('Home', { tab: 'Schedule', date: id }, { pop: true });
    else navigation.push(SCREENS[type], { id });
  };
}
