import { closeScreens } from './navigationRef';
import type { RootStackParamList } from './types';

const ACCOUNT_ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'EditProfile',
  'ChooseArea',
  'VerifyContact',
  'DeleteData',
  'AlertSettings',
  'Notifications',
  'Flag',
  'BlockedPeople',
  'Moderation',
  'MarkDuplicate',
  'Suspensions',
  'ActionLog',
];

/** Closes the screens that have no meaning once their user has signed out. */
export function closeAccountScreens(): void {
  closeScreens(ACCOUNT_ROUTE_NAMES);
}
