import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaKind } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useMediaCapture } from '../../hooks/media/useMediaCapture';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import {
  MAX_PHOTO_COUNT,
  MAX_VIDEO_DURATION_S,
} from '../../services/media/limits';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import type { LocalMedia } from '../../types/media';
import Notice from '../ui/Notice';
import SegmentedControl, { type SegmentOption } from '../ui/SegmentedControl';
import Text from '../ui/Text';
import MediaErrorNotice from './MediaErrorNotice';
import { MEDIA_ERROR_TEXT } from './mediaErrorText';
import PhotoInput from './PhotoInput';
import VideoInput from './VideoInput';
import VoiceNoteInput from './VoiceNoteInput';

type Props = {
  media: LocalMedia[];
  onChange(media: LocalMedia[]): void;
  /** True while picking, preparing or recording. */
  onBusyChange(isBusy: boolean): void;
};

const KIND_OPTIONS: SegmentOption<MediaKind>[] = [
  { value: 'photo', label: 'Photos', icon: 'camera-outline' },
  { value: 'video', label: 'Video', icon: 'video-outline' },
  { value: 'audio', label: 'Voice note', icon: 'microphone-outline' },
];

const CAMERA_ADVICE =
  'Keep faces and number plates out of the picture. Hidden location data is removed before upload.';

const TEXT_BY_KIND = {
  photo: {
    noun: 'photo',
    hint: `Add up to ${MAX_PHOTO_COUNT} photos, a short video or a voice note.`,
    advice: CAMERA_ADVICE,
    busy: 'Wait a moment for your photos.',
  },
  video: {
    noun: 'video',
    hint: `Add one video of up to ${MAX_VIDEO_DURATION_S} seconds.`,
    advice: CAMERA_ADVICE,
    busy: 'Wait until your video is ready.',
  },
  audio: {
    noun: 'voice note',
    hint: 'Say what is wrong and where, in any language.',
    advice: 'Anyone can listen, so leave out names and phone numbers.',
    busy: 'Stop the recording first.',
  },
};

/** A report's media: up to four photos, one video or one voice note. */
export default function MediaPicker({ media, onChange, onBusyChange }: Props) {
  const [selectedKind, setSelectedKind] = useState(media[0]?.kind ?? 'photo');
  const capture = useMediaCapture({
    media,
    maxPhotoCount: MAX_PHOTO_COUNT,
    onChange,
    onBusyChange,
  });
  const kind = media[0]?.kind ?? selectedKind;
  const text = TEXT_BY_KIND[kind];
  const errorTitle =
    capture.errorCode && MEDIA_ERROR_TEXT[capture.errorCode].title;
  const hasMedia = media.length > 0;

  // Closing the screen keeps a voice note that is being recorded.
  useDiscardConfirmation(capture.isBusy && kind !== 'audio', {
    title: `Leave before your ${text.noun} is ready?`,
    message: 'It is saved in your draft only once it is ready.',
    asksWithoutSession: true,
  });

  // Above a grid of photos, the notice may be scrolled out of view.
  useEffect(() => {
    if (errorTitle && hasMedia) {
      showToast(errorTitle, 'error');
    }
  }, [errorTitle, hasMedia]);

  async function confirmRemoval(message: string): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: `Remove your ${text.noun}${media.length > 1 ? 's' : ''}?`,
      message,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      capture.replaceMedia([]);
    }
    return isConfirmed;
  }

  function removeRecording() {
    confirmRemoval('If you recorded it here, it is not saved anywhere else.');
  }

  /** Resolves whether `nextKind` is now the selected kind. */
  async function selectKind(nextKind: MediaKind): Promise<boolean> {
    if (nextKind === kind) {
      return true;
    }
    if (capture.isBusy) {
      showToast(text.busy, 'info');
      return false;
    }
    const canChangeKind =
      media.length === 0 ||
      (await confirmRemoval(
        'A report can have photos, a video or a voice note, but not a mix.',
      ));
    if (canChangeKind) {
      capture.clearError();
      setSelectedKind(nextKind);
    }
    return canChangeKind;
  }

  async function openGallery() {
    if (kind === 'video') {
      capture.addVideo('gallery');
    } else if (await selectKind('photo')) {
      capture.addPhotos('gallery');
    }
  }

  return (
    <View style={styles.container}>
      <Text color="textSecondary">{text.hint}</Text>
      <SegmentedControl
        label="Kind of media"
        options={KIND_OPTIONS}
        value={kind}
        onChange={selectKind}
      />
      {capture.errorCode && (
        <MediaErrorNotice
          code={capture.errorCode}
          onOpenGallery={openGallery}
        />
      )}
      {kind === 'photo' && <PhotoInput capture={capture} />}
      {kind === 'video' && (
        <VideoInput capture={capture} onRemove={removeRecording} />
      )}
      {kind === 'audio' && (
        <VoiceNoteInput capture={capture} onRemove={removeRecording} />
      )}
      <Notice icon="shield-check-outline" message={text.advice} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
