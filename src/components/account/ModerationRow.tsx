import { useNavigation } from '@react-navigation/native';
import ListRow from '../ui/ListRow';

export default function ModerationRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="shield-check-outline"
      title="Moderation"
      subtitle="Flagged reports and comments"
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
