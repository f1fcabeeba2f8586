import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { PlaceResult } from '../../api/generated';
import NotificationBell from '../../components/alerts/NotificationBell';
import ExploreList from '../../components/explore/ExploreList';
import ExploreMap from '../../components/explore/ExploreMap';
import FilterBar from '../../components/explore/FilterBar';
import SearchResults from '../../components/explore/SearchResults';
import ViewToggle from '../../components/explore/ViewToggle';
import SearchField from '../../components/form/SearchField';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import {
  AREA_OUTSIDE_GHANA_MESSAGE,
  MAX_REPORT_SEARCH_LENGTH,
} from '../../config/search';
import { useLocateOnLaunch } from '../../hooks/explore/useLocateOnLaunch';
import { useReorderByDistance } from '../../hooks/explore/useReorderByDistance';
import { useReportSearch } from '../../hooks/explore/useReportSearch';
import { usePlaceSearch } from '../../hooks/places/usePlaceSearch';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { MapCamera } from '../../services/mapTypes';
import { getServices } from '../../services/registry';
import {
  selectPlace,
  setView,
  useExploreStore,
  type ExploreView,
} from '../../stores/exploreStore';
import { addRecentPlace } from '../../stores/recentPlacesStore';
import { useCurrentUser } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { isInsideGhana, measureDistanceM } from '../../utils/geo';

/** A map whose centre is this close to the chosen place still shows that place. */
const PLACE_RADIUS_M = 2000;

export default function ExploreScreen() {
  const { MapView } = getServices();
  const navigation = useNavigation();
  const view = useExploreStore(state => state.view);
  const lastCameraRef = useRef<MapCamera>(null);
  const [searchText, setSearchText] = useState('');
  const reportSearch = useReportSearch(searchText);
  const placeSearch = usePlaceSearch(searchText);
  const isGuest = useCurrentUser() === undefined;
  const isSearching = searchText.trim() !== '';
  const isMapShown = MapView !== null && view === 'map' && !isSearching;
  useLocateOnLaunch();
  useReorderByDistance();
  // A search must not outlast its user's session.
  useEffect(() => {
    if (isGuest) {
      setSearchText('');
    }
  }, [isGuest]);
  useBackHandler(useIsFocused() && isSearching, endSearch);

  function endSearch() {
    setSearchText('');
    Keyboard.dismiss();
  }

  function changeView(nextView: ExploreView) {
    setView(nextView);
    if (nextView === 'map') {
      endSearch();
    }
  }

  function showPlace(place: PlaceResult) {
    if (!isInsideGhana(place)) {
      showToast(AREA_OUTSIDE_GHANA_MESSAGE, 'error');
      return;
    }
    lastCameraRef.current = null;
    selectPlace(place);
    addRecentPlace(place);
    endSearch();
  }

  function openAreaFigures() {
    const { place } = useExploreStore.getState();
    const center = isMapShown ? lastCameraRef.current?.center : undefined;
    const isCenterUsed =
      center &&
      isInsideGhana(center) &&
      (!place || measureDistanceM(center, place) > PLACE_RADIUS_M);
    navigation.navigate('MyArea', {
      isFromExplore: true,
      ...(isCenterUsed && { lat: center.lat, lng: center.lng }),
    });
  }

  return (
    <Screen isTab>
      <TabHeader
        title="Explore"
        trailing={
          <>
            {MapView && (
              <ViewToggle
                value={isMapShown ? 'map' : 'list'}
                onChange={changeView}
              />
            )}
            <NotificationBell />
          </>
        }
      >
        <SearchField
          placeholder="Search reports or places"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_REPORT_SEARCH_LENGTH}
        />
        <FilterBar hasSort={!isMapShown} onOpenAreaFigures={openAreaFigures} />
      </TabHeader>
      {isSearching && (
        <SearchResults
          searchText={searchText}
          reportsQuery={reportSearch}
          places={placeSearch.data}
          onSelectPlace={showPlace}
        />
      )}
      {isMapShown && (
        <ExploreMap MapView={MapView} lastCameraRef={lastCameraRef} />
      )}
      {!isSearching && !isMapShown && <ExploreList />}
    </Screen>
  );
}
