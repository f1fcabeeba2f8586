import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import type { PlaceResult } from '../../api/generated';
import PlaceSearch from '../../components/places/PlaceSearch';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Text from '../../components/ui/Text';
import { AREA_OUTSIDE_GHANA_MESSAGE } from '../../config/search';
import { spacing } from '../../config/theme';
import { useHomeAreaUpdate } from '../../hooks/account/useProfile';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { showToast } from '../../stores/toastStore';

export default function ChooseAreaScreen() {
  const closeScreen = useCloseScreen();
  const update = useHomeAreaUpdate();

  function saveArea(place: PlaceResult) {
    if (update.isPending) {
      return;
    }
    update.mutate(place, {
      onSuccess: () => {
        showToast(`Your area is now ${place.areaName}.`);
        closeScreen();
      },
    });
  }

  return (
    <Screen background="surface">
      <ScreenHeader
        title="Choose your area"
        trailing={
          update.isPending && (
            <Text
              variant="caption"
              color="textMuted"
              accessibilityLiveRegion="polite"
            >
              Saving…
            </Text>
          )
        }
      />
      {update.error ? (
        <Notice
          tone="danger"
          message={
            hasErrorCode(update.error, 'outside_ghana')
              ? AREA_OUTSIDE_GHANA_MESSAGE
              : getErrorMessage(update.error)
          }
          style={styles.notice}
        />
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.notice}>
          It is used for nearby alerts and My area. We keep the centre of the
          area, never your GPS position.
        </Text>
      )}
      <PlaceSearch
        offlineMessage="You are offline. Choosing your area needs a connection."
        onSelect={saveArea}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
});
