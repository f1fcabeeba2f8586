import { StyleSheet } from 'react-native';
import type { MediaResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import PhotoThumbnail from '../media/PhotoThumbnail';

type Props = { photo: MediaResponse };

export default function UpdatePhoto({ photo }: Props) {
  return (
    <PhotoThumbnail
      photo={photo}
      label="Photo with this update"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 168, height: 120, marginTop: spacing.xs },
});
