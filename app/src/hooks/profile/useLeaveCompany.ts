import { LEAVING_NOTICE } from '@dutylane/domain/accounts/what-is-kept';
import { useAccountStores } from '../../context/account';
import { useMembership } from '../../context/membership';
import { useRuntime } from '../../context/runtime';
import { leaveCompany } from '../../services/accounts';
import { useCommand } from '../shared/useCommand';
import { useUnsent } from '../shared/useUnsent';

export function useLeaveCompany(): () => void {
  const { device, messages } = useRuntime();
  const { outbox } = useAccountStores();
  const { company } = useMembership();
  const { run } = useCommand();
  const unsent = useUnsent();

  async function leave(): Promise<void> {
    const message =
      unsent.length > 0 ? `${LEAVING_NOTICE} Your unsent entries are discarded.` : LEAVING_NOTICE;
    if (
      !(await device.confirm({
        title: `Leave ${company.name}?`,
        message,
        action: 'Leave',
        destructive: true,
      }))
    )
      return;
    run(leaveCompany, () => {
      void outbox.discard(outbox.entries.all);
      messages.sayDone(`You have left ${company.name}.`);
    });
  }

  return () => void leave();
}
