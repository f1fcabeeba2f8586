import { useNavigation } from '@react-navigation/native';
import { useOutboxItems } from '../../hooks/outbox/useOutboxItems';
import { useMyReports } from '../../hooks/reports/useMyReports';
import EmptyState from '../ui/EmptyState';
import MyReportList from './MyReportList';

export default function FollowedReportList() {
  const navigation = useNavigation();
  const query = useMyReports('following');
  const unsentItems = useOutboxItems().filter(
    ({ action }) => action.kind === 'follow' || action.kind === 'unfollow',
  );

  const emptyState = (
    <EmptyState
      icon="bell-plus-outline"
      title="Nothing followed yet"
      message="Follow a report to hear when something changes."
      action={{
        label: 'Explore reports',
        icon: 'compass-outline',
        onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
      }}
    />
  );

  return (
    <MyReportList
      query={query}
      unsentItems={unsentItems}
      listLabel="Followed"
      emptyState={emptyState}
    />
  );
}
