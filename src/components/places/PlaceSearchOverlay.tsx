import type { PlaceResult } from '../../api/generated';
import FullScreenOverlay from '../ui/FullScreenOverlay';
import Screen from '../ui/Screen';
import ScreenHeader from '../ui/ScreenHeader';
import PlaceSearch from './PlaceSearch';

type Props = {
  offlineMessage?: string;
  onSelect(place: PlaceResult): void;
  onClose(): void;
};

const TITLE = 'Find a place';

/** Covers the screen: on a small phone the keyboard leaves no room for less. */
export default function PlaceSearchOverlay({
  offlineMessage,
  onSelect,
  onClose,
}: Props) {
  return (
    <FullScreenOverlay label={TITLE} onClose={onClose}>
      <Screen background="surface">
        <ScreenHeader
          title={TITLE}
          leading="close"
          onLeadingPress={onClose}
          hasBorder={false}
        />
        <PlaceSearch
          offlineMessage={offlineMessage}
          onSelect={place => {
            onClose();
            onSelect(place);
          }}
        />
      </Screen>
    </FullScreenOverlay>
  );
}
