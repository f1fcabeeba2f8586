import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportDetail } from '../../api/generated';
import { MAX_UPDATE_CODE_POINTS } from '../../config/activity';
import { spacing } from '../../config/theme';
import { useResolveReport } from '../../hooks/activity/useReportMutations';
import { useUpdateForm } from '../../hooks/activity/useUpdateForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { requireSignIn } from '../../navigation/signInFlow';
import { deleteLocalMedia } from '../../services/media/localMedia';
import type { LocalMedia } from '../../types/media';
import { isAnonymousAuthor } from '../../utils/reportRules';
import FormActionBar from '../form/FormActionBar';
import FormScrollView from '../form/FormScrollView';
import FormTextField from '../form/FormTextField';
import PhotoField from '../media/PhotoField';
import Text from '../ui/Text';
import PublicUpdateNotices from './PublicUpdateNotices';

type Props = { report: ReportDetail };

export default function ResolveReportForm({ report }: Props) {
  const form = useUpdateForm({ targetId: report.id, isTextRequired: false });
  const [photo, setPhoto] = useState<LocalMedia | null>(null);
  const [isPreparingPhoto, setIsPreparingPhoto] = useState(false);
  const [uploadController] = useState(() => new AbortController());
  const resolution = useResolveReport(report.id);

  function deleteLocalContent() {
    form.deleteDraft();
    deleteLocalMedia(photo ? [photo] : []);
  }

  const closeScreenAfterSave = useDiscardConfirmation(
    form.hasChangedText || photo !== null || isPreparingPhoto,
    {
      title: 'Leave without marking resolved?',
      message: 'What you have added here will be lost.',
      submission: resolution,
      onDiscard: () => {
        uploadController.abort();
        deleteLocalContent();
      },
    },
  );

  function resolveReport(text: string) {
    resolution.mutate(
      { text, photo, signal: uploadController.signal },
      {
        onSuccess: () => {
          closeScreenAfterSave();
          deleteLocalContent();
        },
      },
    );
  }

  return (
    <>
      <FormScrollView isLocked={resolution.isPending}>
        <View style={styles.introduction}>
          <Text role="heading" variant="heading">
            Has it been fixed?
          </Text>
          <Text color="textSecondary">
            Everyone who follows “{report.title}” will hear the good news. Add a
            photo to show Before and After.
          </Text>
        </View>
        <PhotoField
          photo={photo}
          onChange={setPhoto}
          onBusyChange={setIsPreparingPhoto}
        />
        <FormTextField
          control={form.control}
          name="text"
          label="Note"
          placeholder="What was done?"
          maxCodePoints={MAX_UPDATE_CODE_POINTS}
          isOptional
          multiline
        />
        <PublicUpdateNotices isAnonymous={isAnonymousAuthor(report)} />
      </FormScrollView>
      <FormActionBar
        label="Mark resolved"
        icon="check-bold"
        isBusy={resolution.isPending}
        isDisabled={isPreparingPhoto}
        onPress={form.handleSubmit(({ text }) =>
          requireSignIn(() => resolveReport(text)),
        )}
        error={resolution.error}
        offlineMessage="You are offline. Marking a report resolved needs a connection."
      />
    </>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } });
