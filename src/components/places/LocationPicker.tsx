import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { useLocationPicker } from '../../hooks/places/useLocationPicker';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { getServices } from '../../services/registry';
import type { ReportLocation } from '../../types/draft';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import LocationModeButton from './LocationModeButton';
import LocationSummary from './LocationSummary';
import PlaceSearchButton from './PlaceSearchButton';
import PlaceSearchOverlay from './PlaceSearchOverlay';

type Props = {
  location: ReportLocation | null;
  onChange(location: ReportLocation): void;
};

/** Fills its parent, edge to edge. */
export default function LocationPicker({ location, onChange }: Props) {
  const styles = useStyles();
  const { MapView } = getServices();
  const isShortScreen = useIsShortScreen();
  const picker = useLocationPicker(location, onChange);
  const [isSearching, setIsSearching] = useState(false);

  return (
    <View style={styles.container}>
      <View style={[styles.modes, isShortScreen && styles.compactModes]}>
        <LocationModeButton
          label="Use my location"
          icon="crosshairs-gps"
          isSelected={picker.isGps}
          isBusy={picker.status === 'locating'}
          onPress={picker.startGpsMode}
        />
        <LocationModeButton
          label="Set manually"
          icon="map-marker-outline"
          isSelected={picker.isManual}
          onPress={
            MapView ? picker.startManualMode : () => setIsSearching(true)
          }
        />
      </View>
      <View style={styles.mapArea}>
        {MapView ? (
          <MapView {...picker.mapProps} style={StyleSheet.absoluteFill} />
        ) : (
          <View style={styles.mapPlaceholder}>
            {!isShortScreen && (
              <Icon
                name="map-marker-radius-outline"
                size={40}
                color="textMuted"
              />
            )}
            <Text color="textSecondary" align="center">
              This version has no map. Use your location, or search for the
              place.
            </Text>
          </View>
        )}
        <PlaceSearchButton
          // On a short map a full-width field would cover the pin.
          isCompact={isShortScreen && Boolean(MapView)}
          onPress={() => setIsSearching(true)}
        />
      </View>
      {/* Under the map, not over it: the map's attribution must stay visible. */}
      <LocationSummary
        location={location}
        status={picker.status}
        isManual={picker.isManual}
      />

      {isSearching && (
        <PlaceSearchOverlay
          onSelect={picker.selectPlace}
          onClose={() => setIsSearching(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: { flex: 1 },
    modes: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: spacing.lg,
    },
    compactModes: { paddingVertical: spacing.sm },
    mapArea: {
      flex: 1,
      minHeight: 120,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      backgroundColor: colors.background,
    },
    mapPlaceholder: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      // Clears the search field.
      paddingTop: spacing.md + sizes.touchTarget,
    },
  }),
);
