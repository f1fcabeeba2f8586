import { useNavigation } from '@react-navigation/native';
import { useDevicePoint } from '../../hooks/device/useDevicePoint';
import { useMyReports } from '../../hooks/reports/useMyReports';
import ReportList from '../reports/ReportList';
import EmptyState from '../ui/EmptyState';

export default function FollowedReportList() {
  const navigation = useNavigation();
  const query = useMyReports('following');
  const devicePoint = useDevicePoint();

  return (
    <ReportList
      query={query}
      origin={devicePoint}
      emptyState={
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
      }
    />
  );
}
