import type { Member } from '@dutylane/domain/team/member';
import type { ReactElement } from 'react';
import { ActionTiles } from '../../components/shared/ActionTiles';
import { useChange } from '../../hooks/shared/useChange';
import { useCommand } from '../../hooks/shared/useCommand';
import { useCreateInvite } from '../../hooks/team/useCreateInvite';
import { useStack } from '../../navigation/routes';
import { issueResetCode } from '../../services/accounts';
import * as teamApi from '../../services/team';

export function MemberActions({ member }: { member: Member }): ReactElement {
  const { uid, displayName, role, active, accountId } = member;
  const navigation = useStack();
  const makeChange = useChange();
  const { createInvite } = useCreateInvite();
  const { run } = useCommand();

  function deactivate(): void {
    makeChange(teamApi.editMember(member, { active: false }), {
      confirm: {
        title: `Deactivate ${displayName}?`,
        message:
          'They are signed out and taken off all rules. Their future shifts and pending requests are cancelled. Their history stays.',
        action: 'Deactivate',
        destructive: true,
      },
      savedMessage: 'Member deactivated.',
    });
  }

  function reactivate(): void {
    makeChange(teamApi.editMember(member, { active: true }), {
      savedMessage: 'Reactivated. Add them to their rules again.',
    });
  }

  function resetPassword(): void {
    run(issueResetCode(uid), (reset) =>
      navigation.navigate('ResetCode', { name: displayName, reset }),
    );
  }

  return (
    <ActionTiles
      tiles={[
        {
          label: 'Edit',
          icon: 'create',
          onPress: () => navigation.navigate('MemberEditor', { uid }),
        },
        active &&
          !accountId && {
            label: 'Invite',
            icon: 'mail',
            onPress: () => createInvite({ role, memberUid: uid }),
          },
        !!accountId &&
          role !== 'admin' && { label: 'Reset password', icon: 'key', onPress: resetPassword },
        active
          ? { label: 'Deactivate', icon: 'pause-circle', destructive: true, onPress: deactivate }
          : { label: 'Reactivate', icon: 'play-circle', onPress: reactivate },
      ]}
    />
  );
}
