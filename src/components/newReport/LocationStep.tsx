import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import type { StepProps } from '../../hooks/newReport/useDraft';
import { isInsideGhana } from '../../utils/geo';
import LocationPicker from '../places/LocationPicker';
import BottomActionBar from '../ui/BottomActionBar';
import Button from '../ui/Button';
import Text from '../ui/Text';

export default function LocationStep({ draft, onChange }: StepProps) {
  const isShortScreen = useIsShortScreen();

  return (
    <>
      {!isShortScreen && (
        <Text role="heading" variant="heading" style={styles.heading}>
          Where is it?
        </Text>
      )}
      <LocationPicker
        location={draft.location}
        onChange={location => onChange({ location })}
      />
      <BottomActionBar>
        <Button
          label="Next"
          trailingIcon="arrow-right"
          isDisabled={!draft.location || !isInsideGhana(draft.location)}
          onPress={() => onChange({ step: 'details' })}
        />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
