import type { NewInvite } from '@dutylane/domain/team/invite';
import { useStack } from '../../navigation/routes';
import * as teamApi from '../../services/team';
import { useCommand } from '../shared/useCommand';

/** Makes an invite and opens it, ready to share. */
export function useCreateInvite(): { busy: boolean; createInvite: (invite: NewInvite) => void } {
  const navigation = useStack();
  const { busy, run } = useCommand();
  return {
    busy,
    createInvite: (invite) =>
      run(teamApi.createInvite(invite), ({ id }) => navigation.navigate('Invite', { id })),
  };
}
