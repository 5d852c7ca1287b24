import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OceanBackdrop } from '../../components/frames/OceanBackdrop';
import { RecordCard } from '../../components/shared/RecordCard';
import { TextButton } from '../../components/shared/TextButton';
import { useSignOut } from '../../hooks/profile/useSignOut';
import type { ScreenProps } from '../../navigation/routes';
import { colors, layout } from '../../theme';

export function CompanySetupScreen({ navigation }: ScreenProps<'CompanySetup'>): ReactElement {
  const insets = useSafeAreaInsets();
  const signOut = useSignOut();
  return (
    <OceanBackdrop caption="Which company do you drive or plan for?">
      <View style={[layout.stack, { marginBottom: insets.bottom }]}>
        <RecordCard
          icon="key"
          title="Join company"
          detail="I have an invite code."
          onPress={() => navigation.navigate('JoinCompany')}
        />
        <RecordCard
          icon="business"
          title="Create company"
          detail="I run it, and will be its admin."
          onPress={() => navigation.navigate('CreateCompany')}
        />
        <View style={layout.spread}>
          <TextButton label="Sign out" color={colors.pale} onPress={signOut} />
          <TextButton
            label="Delete account"
            color={colors.pale}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </View>
    </OceanBackdrop>
  );
}
