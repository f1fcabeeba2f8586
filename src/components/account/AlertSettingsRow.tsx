import { useNavigation } from '@react-navigation/native';
import ListRow from '../ui/ListRow';

export default function AlertSettingsRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="bell-outline"
      title="Alert settings"
      subtitle="Choose what you hear about"
      onPress={() => navigation.navigate('AlertSettings')}
    />
  );
}
