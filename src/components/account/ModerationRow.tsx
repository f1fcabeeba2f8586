import { useNavigation } from '@react-navigation/native';
import { usePendingItemCount } from '../../hooks/moderation/usePendingItemCount';
import CountPill from '../ui/CountPill';
import ListRow from '../ui/ListRow';

export default function ModerationRow() {
  const navigation = useNavigation();
  const pendingCount = usePendingItemCount();

  return (
    <ListRow
      icon="shield-check-outline"
      title="Moderation"
      subtitle="Flagged reports and comments"
      onPress={() => navigation.navigate('Moderation')}
      {...(pendingCount > 0 && {
        'aria-label': `Moderation, ${pendingCount} waiting`,
        trailing: <CountPill count={pendingCount} />,
      })}
    />
  );
}
