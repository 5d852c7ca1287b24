import { instantLabel } from '@dutylane/domain/calendar/labels';
import type { ReactElement } from 'react';
import { Screen } from '../../components/frames/Screen';
import { Scroll } from '../../components/frames/Scroll';
import { Button } from '../../components/shared/Button';
import { Notice } from '../../components/shared/Notice';
import { CodeCard } from '../../components/team/CodeCard';
import { useMembership } from '../../context/membership';
import type { ScreenProps } from '../../navigation/routes';

export function ResetCodeScreen({ route, navigation }: ScreenProps<'ResetCode'>): ReactElement {
  const { name, reset } = route.params;
  const until = instantLabel(new Date(reset.expiresAt), useMembership().company.timezone);
  return (
    <Screen title="Reset code" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <Scroll>
        <CodeCard
          title={name}
          code={reset.code}
          help={`They tap Sign in, then “Forgot your password?”, and enter ${reset.email} with this code. It works once, until ${until}.`}
        />
        <Notice
          tone="warning"
          text="Whoever has this code can take over the account. Give it only to them. It is not shown again."
        />
      </Scroll>
    </Screen>
  );
}
