import { useState } from 'react';
import type { PlaceResult } from '../../api/generated';
import AreaOverview from '../../components/myArea/AreaOverview';
import PlaceSearchOverlay from '../../components/places/PlaceSearchOverlay';
import EmptyState from '../../components/ui/EmptyState';
import FullHeightScrollView from '../../components/ui/FullHeightScrollView';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { AREA_OUTSIDE_GHANA_MESSAGE } from '../../config/search';
import { useDevicePoint } from '../../hooks/device/useDevicePoint';
import { usePlaceAtPoint } from '../../hooks/places/usePlaceAtPoint';
import {
  useHomePlace,
  useSuggestedPlaces,
} from '../../hooks/places/useSuggestedPlaces';
import type { ScreenProps } from '../../navigation/types';
import { useExploreStore } from '../../stores/exploreStore';
import { showToast } from '../../stores/toastStore';
import { isInsideGhana } from '../../utils/geo';

export default function MyAreaScreen({ route }: ScreenProps<'MyArea'>) {
  const { isFromExplore, lat, lng } = route.params ?? {};
  const mapCenter =
    lat === undefined || lng === undefined ? undefined : { lat, lng };
  const [homeOrRecentPlace] = useSuggestedPlaces();
  const homePlace = useHomePlace();
  const explorePlace = useExploreStore(state => state.place);
  const initialPlace = isFromExplore ? explorePlace : homePlace;
  const [chosenPlace, setChosenPlace] = useState(
    mapCenter ? undefined : initialPlace,
  );
  const devicePoint = useDevicePoint();
  const defaultPoint = mapCenter ?? devicePoint;
  const defaultPlace = usePlaceAtPoint(chosenPlace ? undefined : defaultPoint);
  const place = chosenPlace ?? defaultPlace ?? homeOrRecentPlace;
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function openSearch() {
    setIsSearchOpen(true);
  }

  function choosePlace(nextPlace: PlaceResult) {
    if (isInsideGhana(nextPlace)) {
      setChosenPlace(nextPlace);
    } else {
      showToast(AREA_OUTSIDE_GHANA_MESSAGE, 'error');
    }
  }

  return (
    <Screen>
      {place ? (
        <AreaOverview place={place} onChangePlace={openSearch} />
      ) : (
        <>
          <ScreenHeader title="My area" />
          <FullHeightScrollView>
            <EmptyState
              icon="chart-box-outline"
              title="Which area?"
              message="See what is reported and what gets fixed in any town or neighbourhood."
              action={{
                label: 'Choose a place',
                icon: 'magnify',
                onPress: openSearch,
              }}
            />
          </FullHeightScrollView>
        </>
      )}
      {isSearchOpen && (
        <PlaceSearchOverlay
          offlineMessage="You are offline. Search and new figures need a connection."
          onSelect={choosePlace}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Screen>
  );
}
