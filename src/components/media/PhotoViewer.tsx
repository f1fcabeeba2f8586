import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import ModalOverlay from '../ui/ModalOverlay';
import type { DisplayMedia } from './displayMedia';
import ZoomGallery from './ZoomGallery';

type Props = { photos: DisplayMedia[]; initialIndex?: number; onClose(): void };

/** Covers the whole screen for as long as it is mounted. */
export default function PhotoViewer({
  photos,
  initialIndex = 0,
  onClose,
}: Props) {
  const isFocused = useIsFocused();

  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <ModalOverlay role="dialog" label="Photo viewer" onDismiss={onClose}>
        <StatusBar barStyle="light-content" />
        <ZoomGallery
          photos={photos}
          initialIndex={initialIndex}
          onClose={onClose}
        />
      </ModalOverlay>
    </Portal>
  );
}
