import { useEffect } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { StepProps } from '../../hooks/newReport/useDraft';
import { useReportDetailsForm } from '../../hooks/reports/useReportDetailsForm';
import { hideToastWithMessage, showToast } from '../../stores/toastStore';
import type { ReportDetails } from '../../types/draft';
import FormScrollView from '../form/FormScrollView';
import BottomActionBar from '../ui/BottomActionBar';
import Button from '../ui/Button';
import Text from '../ui/Text';
import ReportDetailsFields from './ReportDetailsFields';

/** The grid cannot take focus as a field does, and may be scrolled out of view. */
function showCategoryError({ category }: FieldErrors<ReportDetails>): void {
  if (category?.message) {
    showToast(category.message, 'error');
  }
}

export default function DetailsStep({ draft, onChange }: StepProps) {
  const { control, formState, handleSubmit, subscribe } = useReportDetailsForm(
    draft.details,
  );
  const categoryError = formState.errors.category?.message;

  // Hides the category toast when `categoryError` clears or the step unmounts.
  useEffect(() => {
    if (categoryError) {
      return () => hideToastWithMessage(categoryError);
    }
  }, [categoryError]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChange({ details: { ...values } }),
      }),
    [subscribe, onChange],
  );

  function showReview(details: ReportDetails) {
    onChange({ details, step: 'review' });
  }

  return (
    <>
      <FormScrollView>
        <Text role="heading" variant="heading">
          What is wrong?
        </Text>
        <ReportDetailsFields control={control} />
      </FormScrollView>
      <BottomActionBar>
        <Button
          label="Review"
          trailingIcon="arrow-right"
          onPress={handleSubmit(showReview, showCategoryError)}
        />
      </BottomActionBar>
    </>
  );
}
