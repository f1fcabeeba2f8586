import { useNavigation } from '@react-navigation/native';
import { useAlertSummary } from '../../hooks/alerts/useAlertSummary';
import ListRow from '../ui/ListRow';

export default function AlertSettingsRow() {
  const navigation = useNavigation();
  const summary = useAlertSummary();

  return (
    <ListRow
      icon="bell-outline"
      title="Alert settings"
      subtitle={summary ?? 'Choose what you hear about'}
      onPress={() => navigation.navigate('AlertSettings')}
    />
  );
}
