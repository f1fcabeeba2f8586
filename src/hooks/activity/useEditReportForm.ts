import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { EditReportRequest, ReportDetail } from '../../api/generated';
import { requireSignIn } from '../../navigation/signInFlow';
import { showToast } from '../../stores/toastStore';
import type { ReportDetails, ReportLocation } from '../../types/draft';
import { useReportDetailsForm } from '../reports/useReportDetailsForm';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useEditReport } from './useReportMutations';
import { useTextDraft } from './useTextDraft';

/** Sends only what changed: the server accepts `anonymous` alone at any time. */
function pickChangedDetails(
  details: Partial<ReportDetails>,
  report: ReportDetail,
  sentChanges: EditReportRequest = {},
): EditReportRequest {
  return Object.fromEntries(
    Object.entries(details).filter(
      // The server may have applied a request whose response was lost.
      ([name, value]) =>
        name in sentChanges || value !== report[name as keyof ReportDetails],
    ),
  );
}

export function useEditReportForm(report: ReportDetail) {
  const { saveText: saveTitle, ...titleDraft } = useTextDraft(
    `${report.id}/title`,
    report.title,
  );
  const { saveText: saveDescription, ...descriptionDraft } = useTextDraft(
    `${report.id}/description`,
    report.description,
  );
  const { control, handleSubmit } = useReportDetailsForm({
    category: report.category,
    title: titleDraft.restoredText,
    description: descriptionDraft.restoredText,
    anonymous: report.anonymous,
  });
  const values = useWatch({ control });
  const { title = '', description = '' } = values;
  const [newLocation, setNewLocation] = useState<ReportLocation | null>(null);
  const edit = useEditReport(report.id);

  useEffect(() => saveTitle(title), [saveTitle, title]);
  useEffect(() => saveDescription(description), [saveDescription, description]);

  function deleteDrafts() {
    titleDraft.deleteDraft();
    descriptionDraft.deleteDraft();
  }

  const hasChanges =
    Object.keys(pickChangedDetails(values, report, edit.variables)).length >
      0 || newLocation !== null;
  const closeAfterSave = useDiscardConfirmation(hasChanges, {
    title: 'Discard your changes?',
    message: 'Your report will stay as it was.',
    onDiscard: deleteDrafts,
  });

  function saveChanges(details: ReportDetails) {
    edit.mutate(
      {
        ...pickChangedDetails(details, report, edit.variables),
        ...newLocation,
      },
      {
        onSuccess: () => {
          closeAfterSave();
          deleteDrafts();
          showToast('Your changes are saved.');
        },
      },
    );
  }

  return {
    control,
    location: newLocation ?? {
      lat: report.lat,
      lng: report.lng,
      accuracyM: report.accuracyM,
      locationSource: report.locationSource ?? 'manual',
    },
    changeLocation: setNewLocation,
    hasChanges,
    isSaving: edit.isPending,
    error: edit.error,
    submitChanges: handleSubmit(details =>
      requireSignIn(() => saveChanges(details)),
    ),
  };
}
