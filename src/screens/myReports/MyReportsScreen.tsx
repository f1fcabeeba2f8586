import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import FollowedReportList from '../../components/myReports/FollowedReportList';
import OwnReportList from '../../components/myReports/OwnReportList';
import EmptyState from '../../components/ui/EmptyState';
import FullHeightScrollView from '../../components/ui/FullHeightScrollView';
import Screen from '../../components/ui/Screen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import TabHeader from '../../components/ui/TabHeader';
import { openSignIn } from '../../navigation/signInFlow';
import type { TabParamList } from '../../navigation/types';
import { useCurrentUser } from '../../stores/sessionStore';

type Props = BottomTabScreenProps<TabParamList, 'MyReports'>;

const SEGMENTS = [
  { value: 'mine', label: 'Mine' },
  { value: 'following', label: 'Following' },
] as const;

export default function MyReportsScreen({ navigation, route }: Props) {
  const user = useCurrentUser();
  const segment = route.params?.segment ?? 'mine';

  if (!user) {
    return (
      <Screen isTab>
        <TabHeader title="My Reports" />
        <FullHeightScrollView>
          <EmptyState
            icon="clipboard-account-outline"
            title="Keep track of your reports"
            message="Sign in to see what you have reported and what you follow."
            action={{ label: 'Sign in', onPress: openSignIn }}
          />
        </FullHeightScrollView>
      </Screen>
    );
  }
  return (
    <Screen isTab>
      <TabHeader title="My Reports">
        <SegmentedControl
          label="Reports to show"
          options={SEGMENTS}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      </TabHeader>
      {segment === 'mine' ? <OwnReportList /> : <FollowedReportList />}
    </Screen>
  );
}
