import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { EditReportRequest, ReportDetail } from '../../api/generated';
import { useEditReport } from '../../hooks/activity/useReportMutations';
import { useReportDetailsForm } from '../../hooks/reports/useReportDetailsForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { requireSignIn } from '../../navigation/signInFlow';
import { showToast } from '../../stores/toastStore';
import type { ReportDetails, ReportLocation } from '../../types/draft';
import FormScrollView from '../form/FormScrollView';
import ReportDetailsFields from '../newReport/ReportDetailsFields';
import LocationRow from '../places/LocationRow';
import SectionLabel from '../ui/SectionLabel';
import TextLink from '../ui/TextLink';
import EditLocationOverlay from './EditLocationOverlay';
import FormActionBar from './FormActionBar';

type Props = { report: ReportDetail };

/** Sends only what changed: the server accepts `anonymous` alone at any time. */
function pickChangedDetails(
  details: ReportDetails,
  report: ReportDetail,
): EditReportRequest {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([name, value]) => value !== report[name as keyof ReportDetails],
    ),
  );
}

export default function EditReportForm({ report }: Props) {
  const { category, title, description, anonymous } = report;
  const form = useReportDetailsForm({
    category,
    title,
    description,
    anonymous,
  });
  const [newLocation, setNewLocation] = useState<ReportLocation | null>(null);
  const [isPickingLocation, setIsPickingLocation] = useState(false);
  const edit = useEditReport(report.id);

  const location = newLocation ?? {
    lat: report.lat,
    lng: report.lng,
    accuracyM: report.accuracyM,
    locationSource: report.locationSource ?? 'manual',
  };
  const hasChanges = form.formState.isDirty || newLocation !== null;
  const closeAfterSave = useDiscardConfirmation(hasChanges, {
    title: 'Discard your changes?',
    message: 'Your report will stay as it was.',
  });

  function openLocationPicker() {
    Keyboard.dismiss();
    setIsPickingLocation(true);
  }

  function saveChanges(details: ReportDetails) {
    edit.mutate(
      { ...pickChangedDetails(details, report), ...newLocation },
      {
        onSuccess: () => {
          closeAfterSave();
          showToast('Your changes are saved.');
        },
      },
    );
  }

  return (
    <>
      <FormScrollView>
        <SectionLabel>Location</SectionLabel>
        <LocationRow
          location={location}
          trailing={
            <TextLink
              label="Change"
              aria-label="Change location"
              onPress={openLocationPicker}
            />
          }
        />
        <SectionLabel>Details</SectionLabel>
        <ReportDetailsFields control={form.control} />
      </FormScrollView>
      <FormActionBar
        label="Save changes"
        isDisabled={!hasChanges}
        isBusy={edit.isPending}
        onPress={form.handleSubmit(details =>
          requireSignIn(() => saveChanges(details)),
        )}
        error={edit.error}
        offlineMessage="You are offline. Saving changes needs a connection."
      />
      {isPickingLocation && (
        <EditLocationOverlay
          initialLocation={location}
          onSelect={setNewLocation}
          onClose={() => setIsPickingLocation(false)}
        />
      )}
    </>
  );
}
