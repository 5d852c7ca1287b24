import type { ResetCode } from '@dutylane/domain/accounts/account';
import type { CalendarDate } from '@dutylane/domain/calendar/dates';
import type { IssueQuery } from '@dutylane/domain/fleet/issue';
import type { SlotKey } from '@dutylane/domain/schedule/coverage';
import type { GenerationSummary } from '@dutylane/domain/schedule/rule';
import type { Balance } from '@dutylane/domain/time-off/balance';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabName = 'Schedule' | 'Time Off' | 'Fleet' | 'Vehicles' | 'Team' | 'Profile';

/** A queued form can also be opened with the id of a refused entry, to correct it. */
export interface Retry {
  retryOf?: string;
}

/** Unsent entries store the name and params of their form, so renaming either needs a migration. */
export type Routes = {
  CompanySetup: undefined;
  CreateCompany: undefined;
  JoinCompany: undefined;

  Home: { tab: TabName; date?: CalendarDate };
  Alerts: undefined;
  NotSent: undefined;

  Shift: { id: string };
  ShiftEditor: { id?: string; date?: CalendarDate };
  Rules: undefined;
  RuleEditor: { id?: string };
  Generated: { summary: GenerationSummary };
  Holidays: undefined;
  HolidayEditor: undefined;

  Attention: undefined;
  FindCover: SlotKey;
  SickCall: { shiftId: string; driverUid: string };
  Spares: { vehicleId: string };

  Request: { id: string };
  RequestForm: { memberUid?: string };
  TimeOffTypes: undefined;
  TypeEditor: { id?: string };
  Allowances: { memberUid: string };
  AllowanceEditor: { memberUid: string; balance: Balance };

  Vehicle: { id: string };
  VehicleEditor: { id?: string };
  ReturnToService: { vehicleId: string };
  Issues: { title: string; query: IssueQuery };
  Issue: { id: string };
  ReportIssue: { vehicleId?: string };
  IssueNote: { issueId: string };
  CloseRepair: { issueId: string };
  Photo: { issueId: string; index: number };
  Expenses: { vehicleId?: string; year?: number };
  ExpenseEditor: { id?: string; vehicleId?: string; issueId?: string };

  Member: { uid: string };
  MemberEditor: { uid?: string };
  Invites: undefined;
  Invite: { id: string };
  ResetCode: { name: string; reset: ResetCode };

  ProfileEditor: undefined;
  CompanySettings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  DeleteCompany: undefined;

  Import: { kind: 'vehicles' | 'members' | 'expenses'; vehicleId?: string };
  Export: undefined;
  CalendarFeed: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useStack(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
