import { MAX_UPDATE_CODE_POINTS } from '../../config/activity';
import {
  useAddUpdateForm,
  type AddUpdateTarget,
} from '../../hooks/activity/useAddUpdateForm';
import FormActionBar from '../form/FormActionBar';
import FormScrollView from '../form/FormScrollView';
import FormTextField from '../form/FormTextField';
import PhotoField from '../media/PhotoField';
import SegmentedControl from '../ui/SegmentedControl';
import Text from '../ui/Text';
import PublicUpdateNotices from './PublicUpdateNotices';

type Props = { target: AddUpdateTarget; isAnonymous: boolean };

const KIND_OPTIONS = [
  { value: 'comment', label: 'Comment', icon: 'comment-outline' },
  { value: 'progress', label: 'Progress', icon: 'progress-wrench' },
] as const;

const TEXT_FIELD_PROPS = {
  comment: {
    label: 'Your comment',
    placeholder: 'What have you seen? How does it affect people?',
  },
  progress: {
    label: 'What has changed?',
    placeholder: 'Has any work started? What is left to do?',
  },
};

export default function AddUpdateForm({ target, isAnonymous }: Props) {
  const form = useAddUpdateForm(target);

  return (
    <>
      <FormScrollView>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {target.reportTitle}
        </Text>
        <SegmentedControl
          label="Kind of update"
          options={KIND_OPTIONS}
          value={form.updateKind}
          onChange={form.setUpdateKind}
        />
        <FormTextField
          control={form.control}
          name="text"
          {...TEXT_FIELD_PROPS[form.updateKind]}
          maxCodePoints={MAX_UPDATE_CODE_POINTS}
          multiline
        />
        <PhotoField
          photo={form.photo}
          onChange={form.setPhoto}
          onBusyChange={form.setIsPreparingPhoto}
        />
        <PublicUpdateNotices isAnonymous={isAnonymous} />
      </FormScrollView>
      <FormActionBar
        label="Post"
        icon="send"
        isBusy={form.isPosting}
        isDisabled={form.isPreparingPhoto}
        onPress={form.postUpdate}
        error={form.error}
      />
    </>
  );
}
