import { useNavigation } from '@react-navigation/native';
import { useDevicePoint } from '../../hooks/device/useDevicePoint';
import { useOutboxItems } from '../../hooks/outbox/useOutboxItems';
import { useMyReports } from '../../hooks/reports/useMyReports';
import ReportList from '../reports/ReportList';
import EmptyState from '../ui/EmptyState';
import UnsentSection from './UnsentSection';

export default function FollowedReportList() {
  const navigation = useNavigation();
  const query = useMyReports('following');
  const devicePoint = useDevicePoint();
  const unsentItems = useOutboxItems().filter(
    ({ action }) => action.kind === 'follow' || action.kind === 'unfollow',
  );
  const hasUnsentItems = unsentItems.length > 0;
  const isListEmpty = query.data?.pages[0].items.length === 0;

  const unsentSection = (
    <UnsentSection
      items={unsentItems}
      listLabel={isListEmpty ? null : 'Followed'}
    />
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
    <ReportList
      query={query}
      origin={devicePoint}
      header={hasUnsentItems ? unsentSection : null}
      emptyState={hasUnsentItems ? null : emptyState}
    />
  );
}
