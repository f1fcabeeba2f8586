import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { StepProps } from '../../hooks/newReport/useDraft';
import { discardDraft } from '../../services/drafts';
import { requestConfirmation } from '../../stores/dialogStore';
import { isDraftEmpty } from '../../stores/draftStore';
import { showErrorToast } from '../../stores/toastStore';
import FormScrollView from '../form/FormScrollView';
import MediaPicker from '../media/MediaPicker';
import BottomActionBar from '../ui/BottomActionBar';
import Button from '../ui/Button';
import Text from '../ui/Text';
import TextLink from '../ui/TextLink';

type Props = StepProps & {
  userId: string;
  isPreparingMedia: boolean;
  onPreparingMediaChange(isPreparing: boolean): void;
};

export default function MediaStep({
  userId,
  draft,
  onChange,
  isPreparingMedia,
  onPreparingMediaChange,
}: Props) {
  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Its media, location and text will be deleted from this phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardDraft(userId).catch(showErrorToast);
    }
  }

  return (
    <>
      <FormScrollView>
        <View style={styles.picker}>
          <Text role="heading" variant="heading">
            Show the problem
          </Text>
          <MediaPicker
            media={draft.media}
            onChange={media => onChange({ media })}
            onBusyChange={onPreparingMediaChange}
          />
        </View>
        {!isDraftEmpty(draft) && !isPreparingMedia && (
          <TextLink
            label="Discard draft"
            size="compact"
            color="textSecondary"
            onPress={confirmDiscard}
          />
        )}
      </FormScrollView>
      <BottomActionBar>
        <Button
          label="Next"
          trailingIcon="arrow-right"
          isDisabled={draft.media.length === 0 || isPreparingMedia}
          onPress={() => onChange({ step: 'location' })}
        />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
});
