import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useMediaCapture } from '../../hooks/media/useMediaCapture';
import type { LocalMedia } from '../../types/media';
import Text from '../ui/Text';
import MediaErrorNotice from './MediaErrorNotice';
import PhotoInput from './PhotoInput';

type Props = {
  photo: LocalMedia | null;
  onChange(photo: LocalMedia | null): void;
  /** True while a photo is being picked or prepared. */
  onBusyChange(isBusy: boolean): void;
};

/** One optional photo in a form. */
export default function PhotoField({ photo, onChange, onBusyChange }: Props) {
  const capture = useMediaCapture({
    media: photo ? [photo] : [],
    maxPhotoCount: 1,
    onChange: photos => onChange(photos[0] ?? null),
    onBusyChange,
  });

  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">
        Photo{' '}
        <Text variant="caption" color="textMuted">
          optional
        </Text>
      </Text>
      {capture.errorCode && (
        <MediaErrorNotice
          code={capture.errorCode}
          onOpenGallery={() => capture.addPhotos('gallery')}
        />
      )}
      <PhotoInput capture={capture} size="compact" />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
