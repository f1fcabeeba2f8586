import { useState } from 'react';
import type { ReportLocation } from '../../types/draft';
import { isInsideGhana } from '../../utils/geo';
import LocationPicker from '../places/LocationPicker';
import BottomActionBar from '../ui/BottomActionBar';
import Button from '../ui/Button';
import FullScreenOverlay from '../ui/FullScreenOverlay';
import Screen from '../ui/Screen';
import ScreenHeader from '../ui/ScreenHeader';

type Props = {
  initialLocation: ReportLocation;
  onSelect(location: ReportLocation): void;
  onClose(): void;
};

const TITLE = 'Change location';

export default function EditLocationOverlay({
  initialLocation,
  onSelect,
  onClose,
}: Props) {
  const [location, setLocation] = useState(initialLocation);

  function selectLocation() {
    onClose();
    onSelect(location);
  }

  return (
    <FullScreenOverlay label={TITLE} onClose={onClose}>
      <Screen background="surface" hasBottomBar>
        <ScreenHeader
          title={TITLE}
          onLeadingPress={onClose}
          hasBorder={false}
        />
        <LocationPicker location={location} onChange={setLocation} />
        <BottomActionBar>
          <Button
            label="Use this location"
            isDisabled={
              location === initialLocation || !isInsideGhana(location)
            }
            onPress={selectLocation}
          />
        </BottomActionBar>
      </Screen>
    </FullScreenOverlay>
  );
}
