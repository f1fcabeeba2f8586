import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AboutScreen from '../screens/account/AboutScreen';
import ChooseAreaScreen from '../screens/account/ChooseAreaScreen';
import DeleteDataScreen from '../screens/account/DeleteDataScreen';
import EditProfileScreen from '../screens/account/EditProfileScreen';
import VerifyContactScreen from '../screens/account/VerifyContactScreen';
import AlertSettingsScreen from '../screens/alerts/AlertSettingsScreen';
import NotificationsScreen from '../screens/alerts/NotificationsScreen';
import ChooseNameScreen from '../screens/auth/ChooseNameScreen';
import PasswordResetRequestScreen from '../screens/auth/PasswordResetRequestScreen';
import PhoneCodeScreen from '../screens/auth/PhoneCodeScreen';
import NewPasswordScreen from '../screens/auth/NewPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import ActionLogScreen from '../screens/moderation/ActionLogScreen';
import BlockedPeopleScreen from '../screens/moderation/BlockedPeopleScreen';
import FlagScreen from '../screens/moderation/FlagScreen';
import MarkDuplicateScreen from '../screens/moderation/MarkDuplicateScreen';
import ModerationScreen from '../screens/moderation/ModerationScreen';
import SuspensionsScreen from '../screens/moderation/SuspensionsScreen';
import MyAreaScreen from '../screens/myArea/MyAreaScreen';
import NewReportScreen from '../screens/newReport/NewReportScreen';
import SendingReportScreen from '../screens/newReport/SendingReportScreen';
import AddUpdateScreen from '../screens/report/AddUpdateScreen';
import EditReportScreen from '../screens/report/EditReportScreen';
import ReportDetailScreen from '../screens/report/ReportDetailScreen';
import ResolveReportScreen from '../screens/report/ResolveReportScreen';
import { useCurrentUser } from '../stores/sessionStore';
import TabNavigator from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 would otherwise take a rightward drag on a seek bar as Back.
  fullScreenGestureEnabled: false,
};

export default function StackNavigator() {
  const isModerator = useCurrentUser()?.isModerator;

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="MyArea" component={MyAreaScreen} />
      <Stack.Screen name="NewReport" component={NewReportScreen} />
      <Stack.Screen name="SendingReport" component={SendingReportScreen} />
      <Stack.Screen
        name="ReportDetail"
        component={ReportDetailScreen}
        getId={({ params }) => params.reportId}
      />
      <Stack.Screen name="AddUpdate" component={AddUpdateScreen} />
      <Stack.Screen name="ResolveReport" component={ResolveReportScreen} />
      <Stack.Screen name="EditReport" component={EditReportScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="PhoneCode" component={PhoneCodeScreen} />
      <Stack.Screen
        name="ChooseName"
        component={ChooseNameScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="PasswordResetRequest"
        component={PasswordResetRequestScreen}
      />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChooseArea" component={ChooseAreaScreen} />
      <Stack.Screen name="VerifyContact" component={VerifyContactScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Flag" component={FlagScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      {isModerator && (
        <>
          <Stack.Screen name="Moderation" component={ModerationScreen} />
          <Stack.Screen name="MarkDuplicate" component={MarkDuplicateScreen} />
          <Stack.Screen name="Suspensions" component={SuspensionsScreen} />
          <Stack.Screen name="ActionLog" component={ActionLogScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
