import { useNavigation } from '@react-navigation/native';
import { useProfileUpdate } from '../../hooks/account/useProfile';
import { showErrorToast, showToast } from '../../stores/toastStore';
import ListRow from '../ui/ListRow';
import RowSection from './RowSection';

type Props = { homeArea: string | null };

export default function HomeAreaRows({ homeArea }: Props) {
  const navigation = useNavigation();
  const update = useProfileUpdate();

  function removeArea() {
    update.mutate(
      { homeArea: null, homePoint: null },
      {
        onSuccess: () => showToast('Your area has been removed.'),
        onError: showErrorToast,
      },
    );
  }

  return (
    <RowSection label="Your area">
      <ListRow
        icon="map-marker-outline"
        title={homeArea ?? 'Choose your area'}
        subtitle="For nearby alerts and My area"
        onPress={() => navigation.navigate('ChooseArea')}
      />
      {homeArea !== null && (
        <ListRow
          icon="map-marker-off-outline"
          title="Remove my area"
          trailing={null}
          isDisabled={update.isPending}
          onPress={removeArea}
        />
      )}
    </RowSection>
  );
}
