import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Thumbnail from '../reports/Thumbnail';
import Touchable from '../ui/Touchable';
import type { DisplayMedia } from './displayMedia';
import PhotoViewer from './PhotoViewer';

type Props = {
  photo: DisplayMedia;
  /** Read by screen readers. */
  label: string;
  /** Drawn over the photo. */
  children?: ReactNode;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
};

/** A small photo that opens the full-screen viewer when pressed. */
export default function PhotoTile({ photo, label, children, style }: Props) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <View style={style}>
      <Touchable
        aria-label={label}
        onPress={() => setIsViewerOpen(true)}
        style={styles.fill}
      >
        <Thumbnail
          kind="photo"
          uri={photo.previewUri ?? photo.uri}
          style={styles.fill}
        />
      </Touchable>
      {children}
      {isViewerOpen && (
        <PhotoViewer photos={[photo]} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
