import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PlaceResult } from '../../api/generated';
import { MAX_PLACE_SEARCH_LENGTH } from '../../config/search';
import { spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { addRecentPlace } from '../../stores/recentPlacesStore';
import SearchField from '../form/SearchField';
import PlaceResults from './PlaceResults';
import PlaceSuggestions from './PlaceSuggestions';

type Props = { offlineMessage?: string; onSelect(place: PlaceResult): void };

export const PLACE_SEARCH_LABEL = 'Search a town or neighbourhood';

export default function PlaceSearch({ offlineMessage, onSelect }: Props) {
  const [text, setText] = useState('');
  const isOffline = useIsOffline();

  function selectPlace(place: PlaceResult) {
    addRecentPlace(place);
    onSelect(place);
  }

  return (
    <View style={styles.container}>
      <SearchField
        placeholder={PLACE_SEARCH_LABEL}
        value={text}
        onChangeText={setText}
        maxLength={MAX_PLACE_SEARCH_LENGTH}
        autoFocus
        style={styles.field}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {text.trim() && !isOffline ? (
          <PlaceResults text={text} onSelect={selectPlace} />
        ) : (
          <PlaceSuggestions
            offlineMessage={offlineMessage}
            onSelect={selectPlace}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  field: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  results: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
