import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { ReportDetail } from '../../api/generated';
import { useEditReportForm } from '../../hooks/activity/useEditReportForm';
import FormActionBar from '../form/FormActionBar';
import FormScrollView from '../form/FormScrollView';
import ReportDetailsFields from '../newReport/ReportDetailsFields';
import LocationRow from '../places/LocationRow';
import SectionLabel from '../ui/SectionLabel';
import TextLink from '../ui/TextLink';
import EditLocationOverlay from './EditLocationOverlay';

type Props = { report: ReportDetail };

export default function EditReportForm({ report }: Props) {
  const form = useEditReportForm(report);
  const [isPickingLocation, setIsPickingLocation] = useState(false);

  function openLocationPicker() {
    Keyboard.dismiss();
    setIsPickingLocation(true);
  }

  return (
    <>
      <FormScrollView isLocked={form.isSaving}>
        <View>
          <SectionLabel>Location</SectionLabel>
          <LocationRow
            location={form.location}
            trailing={
              <TextLink
                label="Change"
                aria-label="Change location"
                onPress={openLocationPicker}
              />
            }
          />
        </View>
        <SectionLabel>Details</SectionLabel>
        <ReportDetailsFields control={form.control} />
      </FormScrollView>
      <FormActionBar
        label="Save changes"
        isDisabled={!form.hasChanges}
        isBusy={form.isSaving}
        onPress={form.submitChanges}
        error={form.error}
        offlineMessage="You are offline. Saving changes needs a connection."
      />
      {isPickingLocation && (
        <EditLocationOverlay
          initialLocation={form.location}
          onSelect={form.changeLocation}
          onClose={() => setIsPickingLocation(false)}
        />
      )}
    </>
  );
}
