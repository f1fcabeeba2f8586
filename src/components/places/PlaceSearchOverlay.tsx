import { Portal } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';
import type { PlaceResult } from '../../api/generated';
import { useBackHandler } from '../../hooks/useBackHandler';
import Screen from '../ui/Screen';
import ScreenHeader from '../ui/ScreenHeader';
import PlaceSearch from './PlaceSearch';

type Props = { onSelect(place: PlaceResult): void; onClose(): void };

const TITLE = 'Find a place';

/** Covers the screen: on a small phone the keyboard leaves no room for less. */
export default function PlaceSearchOverlay({ onSelect, onClose }: Props) {
  useBackHandler(true, onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={TITLE}
        aria-modal
        style={StyleSheet.absoluteFill}
      >
        <Screen background="surface">
          <ScreenHeader
            title={TITLE}
            leading="close"
            onLeadingPress={onClose}
            hasBorder={false}
          />
          <PlaceSearch
            onSelect={place => {
              onClose();
              onSelect(place);
            }}
          />
        </Screen>
      </View>
    </Portal>
  );
}
