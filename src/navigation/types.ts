import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ContactKind } from '../api/generated';

export type TabParamList = {
  Explore: undefined;
  MyReports: { segment: 'mine' | 'following' } | undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `lat` and `lng` are the map's centre, unless it is on Explore's chosen place. */
  MyArea: { isFromExplore: boolean; lat?: number; lng?: number } | undefined;

  NewReport: undefined;
  SendingReport: { reportId: string };

  ReportDetail: { reportId: string };
  AddUpdate: { reportId: string; outboxItemId?: string };
  ResolveReport: { reportId: string };
  EditReport: { reportId: string };

  SignIn: undefined;
  SignUp: { email: string } | undefined;
  PhoneCode: { phone: string; isEarlierCode?: boolean };
  ChooseName: undefined;
  PasswordResetRequest: { email: string } | undefined;
  NewPassword: { email: string; isEarlierCode?: boolean };

  EditProfile: undefined;
  ChooseArea: undefined;
  VerifyContact: { contactType: ContactKind };
  About: undefined;
  DeleteData: undefined;

  AlertSettings: undefined;
  Notifications: undefined;

  Flag: { reportId: string; updateId?: string };
  BlockedPeople: undefined;
  Moderation: undefined;
  MarkDuplicate: { reportId: string };
  Suspensions: undefined;
  ActionLog: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
