import { countOf } from '@dutylane/domain/text/count-of';
import { useRuntime } from '../../context/runtime';
import { useUnsent } from '../shared/useUnsent';

/** Signs out, after a warning if anything is still unsent. */
export function useSignOut(): () => void {
  const { device, session } = useRuntime();
  const unsent = useUnsent();

  async function signOut(): Promise<void> {
    const warning = {
      title: `Sign out with ${countOf(unsent.length, 'unsent entry', 'unsent entries')}?`,
      message: 'What is unsent stays on this phone, and is sent only when you sign in here again.',
      action: 'Sign out',
      destructive: true,
    };
    if (unsent.length === 0 || (await device.confirm(warning))) await session.signOut();
  }

  return () => void signOut();
}
