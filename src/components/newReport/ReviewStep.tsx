import { StyleSheet, View } from 'react-native';
import { CATEGORY_METADATA } from '../../config/categories';
import { spacing } from '../../config/theme';
import { useSubmitReport } from '../../hooks/newReport/useSubmitReport';
import type { ReportAction } from '../../services/outbox/types';
import type { DraftStep } from '../../types/draft';
import type { LocalMedia } from '../../types/media';
import { formatBytes, formatCount } from '../../utils/formatQuantity';
import { getTotalBytes } from '../../utils/mediaSize';
import FormActionBar from '../form/FormActionBar';
import FormScrollView from '../form/FormScrollView';
import LocalMediaPreview from '../media/LocalMediaPreview';
import LocationRow from '../places/LocationRow';
import Divider from '../ui/Divider';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';
import TextLink from '../ui/TextLink';
import DuplicateSheet from './DuplicateSheet';
import EmergencyNotice from './EmergencyNotice';

type Props = {
  userId: string;
  action: ReportAction;
  onEdit(step: DraftStep): void;
};

function describeMedia(media: LocalMedia[]): string {
  const descriptions = {
    photo: formatCount(media.length, 'photo'),
    video: 'Video',
    audio: 'Voice note',
  };
  return descriptions[media[0].kind];
}

export default function ReviewStep({ userId, action, onEdit }: Props) {
  const { media, location, details } = action;
  const category = CATEGORY_METADATA[details.category];
  const { duplicate, isBusy, ...submission } = useSubmitReport(userId, action);

  function renderEditLink(step: DraftStep) {
    return (
      <TextLink
        label="Edit"
        aria-label={`Edit ${step}`}
        onPress={() => onEdit(step)}
        style={styles.editLink}
      />
    );
  }

  return (
    <>
      <FormScrollView>
        <Text role="heading" variant="heading">
          Check and send
        </Text>
        <EmergencyNotice />
        <LocalMediaPreview media={media} />
        <View>
          <LocationRow
            location={location}
            trailing={renderEditLink('location')}
          />
          <Divider />
          <ListRow
            icon={category.icon}
            title={details.title}
            subtitle={`${category.label} · name ${
              details.anonymous ? 'hidden' : 'shown'
            }`}
            trailing={renderEditLink('details')}
          />
          {details.description ? (
            <Text color="textSecondary" style={styles.description}>
              {details.description}
            </Text>
          ) : null}
          <Divider />
          <ListRow
            icon="cloud-upload-outline"
            title={describeMedia(media)}
            subtitle={`${formatBytes(getTotalBytes(media))} to upload`}
            trailing={renderEditLink('media')}
          />
        </View>
      </FormScrollView>
      <FormActionBar
        label="Submit"
        trailingIcon="send"
        isBusy={isBusy}
        onPress={submission.submitReportUnlessDuplicate}
      />
      {duplicate && (
        <DuplicateSheet
          duplicate={duplicate}
          origin={location}
          isBusy={isBusy}
          isFollowPending={submission.isFollowPending}
          onFollow={() => submission.followDuplicate(duplicate)}
          onSubmit={submission.submitReport}
          onClose={submission.dismissDuplicate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editLink: { alignItems: 'flex-end' },
  description: { marginBottom: spacing.md },
});
