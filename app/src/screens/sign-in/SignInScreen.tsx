import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OceanBackdrop } from '../../components/frames/OceanBackdrop';
import { Button } from '../../components/shared/Button';
import { useRuntime } from '../../context/runtime';
import { space } from '../../theme';

export function SignInScreen(): ReactElement {
  const { session, messages, device } = useRuntime();
  const insets = useSafeAreaInsets();
  const [busy, setBusy] = useState(false);
  // Phones are shared, so the last person's exports go with their session.
  useEffect(() => device.files.forgetShared(), [device]);

  async function signIn(): Promise<void> {
    setBusy(true);
    const problem = await session
      .signIn()
      .catch(() => ({ message: 'This phone could not complete the sign-in.' }));
    setBusy(false);
    if (problem) messages.sayFailed(problem.message, () => void signIn());
  }

  return (
    <OceanBackdrop>
      <View style={{ marginBottom: insets.bottom + space.card }}>
        <Button label="Sign in" look="pale" busy={busy} onPress={() => void signIn()} />
      </View>
    </OceanBackdrop>
  );
}
