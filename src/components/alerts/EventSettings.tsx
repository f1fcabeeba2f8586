import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { AlertPreferencesResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useUpdateAlertPreferences } from '../../hooks/alerts/useUpdateAlertPreferences';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Notice from '../ui/Notice';
import SectionLabel from '../ui/SectionLabel';
import SegmentedControl from '../ui/SegmentedControl';
import SwitchRow from '../ui/SwitchRow';
import TextLink from '../ui/TextLink';

type Props = { preferences: AlertPreferencesResponse; homeArea: string | null };

const DEFAULT_RADIUS_KM = 5;
const RADIUS_OPTIONS = [
  { value: 1, label: '1 km' },
  { value: 5, label: '5 km' },
  { value: 10, label: '10 km' },
] as const;

export default function EventSettings({ preferences, homeArea }: Props) {
  const navigation = useNavigation();
  const { mutate: updatePreferences } = useUpdateAlertPreferences();
  const isNearbyOn = preferences.nearbyRadiusKm > 0;
  const hasArea = homeArea !== null;

  function chooseArea() {
    navigation.navigate('ChooseArea');
  }

  function toggleNearbyAlerts(isOn: boolean) {
    updatePreferences({ nearbyRadiusKm: isOn ? DEFAULT_RADIUS_KM : 0 });
    if (isOn && !hasArea) {
      chooseArea();
    }
  }

  return (
    <View style={styles.section}>
      <SectionLabel>Tell me about</SectionLabel>
      <Card style={styles.card}>
        <SwitchRow
          title="Updates on my reports"
          value={preferences.onMine}
          onChange={onMine => updatePreferences({ onMine })}
        />
        <Divider />
        <SwitchRow
          title="Updates on reports I follow"
          value={preferences.onFollowed}
          onChange={onFollowed => updatePreferences({ onFollowed })}
        />
        <Divider />
        <SwitchRow
          title="New reports near my area"
          subtitle={homeArea ?? 'No area chosen yet'}
          value={isNearbyOn}
          onChange={toggleNearbyAlerts}
        />
        {isNearbyOn && (
          <SegmentedControl
            label="Distance from my area"
            options={RADIUS_OPTIONS}
            value={preferences.nearbyRadiusKm}
            onChange={nearbyRadiusKm => updatePreferences({ nearbyRadiusKm })}
            style={styles.radius}
          />
        )}
      </Card>
      {isNearbyOn && hasArea && (
        <TextLink label="Change my area" onPress={chooseArea} />
      )}
      {isNearbyOn && !hasArea && (
        <Notice
          tone="warning"
          message="We need your area before we can tell you about reports near it."
        >
          <Button
            label="Choose my area"
            variant="secondary"
            size="compact"
            onPress={chooseArea}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: { paddingVertical: 2 },
  radius: { marginBottom: spacing.md },
});
