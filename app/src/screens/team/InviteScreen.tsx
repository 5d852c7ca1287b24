import { spacedCode } from '@dutylane/domain/accounts/typed-code';
import { instantLabel } from '@dutylane/domain/calendar/labels';
import { inviteStatus } from '@dutylane/domain/team/invite';
import { ROLE_NAMES } from '@dutylane/domain/team/permissions';
import type { ReactElement } from 'react';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Screen } from '../../components/frames/Screen';
import { Scroll } from '../../components/frames/Scroll';
import { Button } from '../../components/shared/Button';
import { CodeCard } from '../../components/team/CodeCard';
import { INVITE_LOOKS } from '../../components/team/looks';
import { useMembership } from '../../context/membership';
import { useRuntime } from '../../context/runtime';
import { useChange } from '../../hooks/shared/useChange';
import { useListed } from '../../hooks/shared/useListed';
import { useNames } from '../../hooks/team/useNames';
import type { ScreenProps } from '../../navigation/routes';
import * as teamApi from '../../services/team';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactElement {
  const { device } = useRuntime();
  const { company, now } = useMembership();
  const { nameOf } = useNames();
  const makeChange = useChange();
  const { data: invite, failure } = useListed(teamApi.invites, route.params.id);
  if (!invite) return <NoDataScreen title="Invite" failure={failure} />;

  const status = inviteStatus(invite, now);
  const terms = `It works once, until ${instantLabel(new Date(invite.expiresAt), company.timezone)}.`;
  const message = `Join ${company.name} on Dutylane: sign in, tap Join company and enter ${spacedCode(invite.code)}. ${terms}`;
  const outcome = invite.usedBy
    ? `${nameOf(invite.usedBy)} joined with it.`
    : 'It no longer works.';
  const revoke = (): void =>
    makeChange(teamApi.revokeInvite(invite), {
      confirm: {
        title: 'Revoke this invite?',
        message: 'Its code stops working for good.',
        action: 'Revoke',
        destructive: true,
      },
      savedMessage: 'Invite revoked.',
    });

  const footer = status === 'open' && (
    <>
      <Button
        label="Share invite"
        icon="share-outline"
        onPress={() => void device.shareText(message)}
      />
      <Button label="Revoke" look="danger" onPress={revoke} />
    </>
  );

  return (
    <Screen title="Invite" footer={footer}>
      <Scroll>
        <CodeCard
          title={[invite.memberUid && nameOf(invite.memberUid), ROLE_NAMES[invite.role]]
            .filter(Boolean)
            .join(' · ')}
          code={invite.code}
          status={INVITE_LOOKS[status]}
          help={
            status === 'open'
              ? `They sign in, tap Join company and enter this code. ${terms}`
              : outcome
          }
        />
      </Scroll>
    </Screen>
  );
}
