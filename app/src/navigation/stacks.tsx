import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { NotSentScreen } from '../screens/alerts/NotSentScreen';
import { AttentionScreen } from '../screens/dispatch/AttentionScreen';
import { FindCoverScreen } from '../screens/dispatch/FindCoverScreen';
import { SickCallScreen } from '../screens/dispatch/SickCallScreen';
import { SparesScreen } from '../screens/dispatch/SparesScreen';
import { CloseRepairScreen } from '../screens/fleet/CloseRepairScreen';
import { ExpenseEditorScreen } from '../screens/fleet/ExpenseEditorScreen';
import { ExpensesScreen } from '../screens/fleet/ExpensesScreen';
import { IssueNoteScreen } from '../screens/fleet/IssueNoteScreen';
import { IssueScreen } from '../screens/fleet/IssueScreen';
import { IssuesScreen } from '../screens/fleet/IssuesScreen';
import { PhotoScreen } from '../screens/fleet/PhotoScreen';
import { ReportIssueScreen } from '../screens/fleet/ReportIssueScreen';
import { ReturnToServiceScreen } from '../screens/fleet/ReturnToServiceScreen';
import { VehicleEditorScreen } from '../screens/fleet/VehicleEditorScreen';
import { VehicleScreen } from '../screens/fleet/VehicleScreen';
import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { CompanySettingsScreen } from '../screens/profile/CompanySettingsScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { DeleteCompanyScreen } from '../screens/profile/DeleteCompanyScreen';
import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { GeneratedScreen } from '../screens/schedule/GeneratedScreen';
import { HolidayEditorScreen } from '../screens/schedule/HolidayEditorScreen';
import { HolidaysScreen } from '../screens/schedule/HolidaysScreen';
import { RuleEditorScreen } from '../screens/schedule/RuleEditorScreen';
import { RulesScreen } from '../screens/schedule/RulesScreen';
import { ShiftEditorScreen } from '../screens/schedule/ShiftEditorScreen';
import { ShiftScreen } from '../screens/schedule/ShiftScreen';
import { CompanySetupScreen } from '../screens/sign-in/CompanySetupScreen';
import { CreateCompanyScreen } from '../screens/sign-in/CreateCompanyScreen';
import { JoinCompanyScreen } from '../screens/sign-in/JoinCompanyScreen';
import { CalendarFeedScreen } from '../screens/spreadsheets/CalendarFeedScreen';
import { ExportScreen } from '../screens/spreadsheets/ExportScreen';
import { ImportScreen } from '../screens/spreadsheets/ImportScreen';
import { InviteScreen } from '../screens/team/InviteScreen';
import { InvitesScreen } from '../screens/team/InvitesScreen';
import { MemberEditorScreen } from '../screens/team/MemberEditorScreen';
import { MemberScreen } from '../screens/team/MemberScreen';
import { ResetCodeScreen } from '../screens/team/ResetCodeScreen';
import { AllowanceEditorScreen } from '../screens/time-off/AllowanceEditorScreen';
import { AllowancesScreen } from '../screens/time-off/AllowancesScreen';
import { RequestFormScreen } from '../screens/time-off/RequestFormScreen';
import { RequestScreen } from '../screens/time-off/RequestScreen';
import { TimeOffTypesScreen } from '../screens/time-off/TimeOffTypesScreen';
import { TypeEditorScreen } from '../screens/time-off/TypeEditorScreen';
import { HomeScreen } from './HomeScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();
const OPTIONS = { headerShown: false };

export function SetupStack(): ReactElement {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={OPTIONS}>
        <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
        <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
        <Stack.Screen name="JoinCompany" component={JoinCompanyScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function MemberStack(): ReactElement {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} initialParams={{ tab: 'Schedule' }} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="NotSent" component={NotSentScreen} />

        <Stack.Screen name="Shift" component={ShiftScreen} />
        <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
        <Stack.Screen name="Generated" component={GeneratedScreen} />
        <Stack.Screen name="Holidays" component={HolidaysScreen} />
        <Stack.Screen name="HolidayEditor" component={HolidayEditorScreen} />

        <Stack.Screen name="Attention" component={AttentionScreen} />
        <Stack.Screen name="FindCover" component={FindCoverScreen} />
        <Stack.Screen name="SickCall" component={SickCallScreen} />
        <Stack.Screen name="Spares" component={SparesScreen} />

        <Stack.Screen name="Request" component={RequestScreen} />
        <Stack.Screen name="RequestForm" component={RequestFormScreen} />
        <Stack.Screen name="TimeOffTypes" component={TimeOffTypesScreen} />
        <Stack.Screen name="TypeEditor" component={TypeEditorScreen} />
        <Stack.Screen name="Allowances" component={AllowancesScreen} />
        <Stack.Screen name="AllowanceEditor" component={AllowanceEditorScreen} />

        <Stack.Screen name="Vehicle" component={VehicleScreen} />
        <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
        <Stack.Screen name="ReturnToService" component={ReturnToServiceScreen} />
        <Stack.Screen name="Issues" component={IssuesScreen} />
        <Stack.Screen name="Issue" component={IssueScreen} />
        <Stack.Screen name="ReportIssue" component={ReportIssueScreen} />
        <Stack.Screen name="IssueNote" component={IssueNoteScreen} />
        <Stack.Screen name="CloseRepair" component={CloseRepairScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="Expenses" component={ExpensesScreen} />
        <Stack.Screen name="ExpenseEditor" component={ExpenseEditorScreen} />

        <Stack.Screen name="Member" component={MemberScreen} />
        <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
        <Stack.Screen name="Invites" component={InvitesScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="ResetCode" component={ResetCodeScreen} />

        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="DeleteCompany" component={DeleteCompanyScreen} />

        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
