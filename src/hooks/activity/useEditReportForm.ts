import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { parseApiError, type FailureCode } from '../../api/errors';
import type { EditReportRequest, ReportDetail } from '../../api/generated';
import { requireSignIn } from '../../navigation/signInFlow';
import { showToast } from '../../stores/toastStore';
import type { ReportDetails, ReportLocation } from '../../types/draft';
import { useReportDetailsForm } from '../reports/useReportDetailsForm';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useEditReport } from './useReportMutations';
import { useTextDraft } from './useTextDraft';

type Changes = {
  details: Partial<ReportDetails>;
  location: ReportLocation | null;
};

const NO_CHANGES_JSON = JSON.stringify({ details: {}, location: null });
/** After these refusals, the server accepts only `anonymous: true`. */
const NOT_EDITABLE_CODES: FailureCode[] = [
  'edit_window_closed',
  'account_suspended',
  'invalid_status',
];

/** Sends only what changed: the server accepts `anonymous: true` alone at any time. */
function pickChangedDetails(
  details: Partial<ReportDetails>,
  report: ReportDetail,
  unconfirmedChanges: EditReportRequest,
): Partial<ReportDetails> {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([name, value]) =>
        name in unconfirmedChanges ||
        value !== report[name as keyof ReportDetails],
    ),
  );
}

export function useEditReportForm(report: ReportDetail) {
  const { restoredText, saveText, deleteDraft } = useTextDraft(
    report.id,
    NO_CHANGES_JSON,
  );
  const restored: Changes = JSON.parse(restoredText);
  const { category, title, description, anonymous } = report;
  const { control, handleSubmit } = useReportDetailsForm({
    category,
    title,
    description,
    anonymous,
    ...restored.details,
  });
  const [newLocation, setNewLocation] = useState(restored.location);
  // The server may have applied a request whose response was lost, also before a restart.
  const [unconfirmedChanges, setUnconfirmedChanges] =
    useState<EditReportRequest>(restored.details);
  const edit = useEditReport(report.id);
  const changesJson = JSON.stringify({
    details: pickChangedDetails(
      useWatch({ control }),
      report,
      unconfirmedChanges,
    ),
    location: newLocation,
  } satisfies Changes);
  const hasChanges = changesJson !== NO_CHANGES_JSON;

  useEffect(() => saveText(changesJson), [saveText, changesJson]);

  const closeScreenAfterSave = useDiscardConfirmation(hasChanges, {
    title: 'Discard your changes?',
    message: 'Anything that has not been saved will be lost.',
    submission: edit,
    onDiscard: deleteDraft,
  });

  function saveChanges(details: ReportDetails) {
    edit.mutate(
      {
        ...pickChangedDetails(details, report, unconfirmedChanges),
        ...newLocation,
      },
      {
        onSuccess: () => {
          closeScreenAfterSave();
          deleteDraft();
          showToast('Your changes are saved.');
        },
        onError: (error, changes) => {
          const { code, isTransient } = parseApiError(error);
          if (isTransient) {
            setUnconfirmedChanges(changes);
          } else if (NOT_EDITABLE_CODES.includes(code)) {
            setUnconfirmedChanges(
              'anonymous' in changes ? { anonymous: changes.anonymous } : {},
            );
          }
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
