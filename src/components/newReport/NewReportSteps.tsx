import { useDraft } from '../../hooks/newReport/useDraft';
import { useStepBackHandler } from '../../hooks/useStepBackHandler';
import { buildReportAction } from '../../services/drafts';
import { isDraftEmpty } from '../../stores/draftStore';
import Screen from '../ui/Screen';
import ScreenHeader from '../ui/ScreenHeader';
import DetailsStep from './DetailsStep';
import DraftStatus from './DraftStatus';
import LocationStep from './LocationStep';
import MediaStep from './MediaStep';
import ReviewStep from './ReviewStep';
import StepIndicator, { DRAFT_STEPS } from './StepIndicator';

type Props = {
  userId: string;
  isPreparingMedia: boolean;
  onPreparingMediaChange(isPreparing: boolean): void;
};

export default function NewReportSteps({
  userId,
  isPreparingMedia,
  onPreparingMediaChange,
}: Props) {
  const { draft, updateDraft, hasSaveFailed } = useDraft(userId);
  const action = buildReportAction(draft);
  const stepIndex = DRAFT_STEPS.indexOf(draft.step);
  const isFirstStep = stepIndex === 0;

  function showPreviousStep() {
    updateDraft({ step: DRAFT_STEPS[stepIndex - 1] });
  }
  useStepBackHandler(!isFirstStep, showPreviousStep);

  return (
    <Screen background="surface" hasBottomBar>
      <ScreenHeader
        title="New report"
        leading={isFirstStep ? 'close' : 'back'}
        onLeadingPress={isFirstStep ? undefined : showPreviousStep}
        trailing={
          !isDraftEmpty(draft) && <DraftStatus hasSaveFailed={hasSaveFailed} />
        }
        hasBorder={false}
      />
      <StepIndicator step={draft.step} />
      {draft.step === 'media' && (
        <MediaStep
          userId={userId}
          draft={draft}
          onChange={updateDraft}
          isPreparingMedia={isPreparingMedia}
          onPreparingMediaChange={onPreparingMediaChange}
        />
      )}
      {draft.step === 'location' && (
        <LocationStep draft={draft} onChange={updateDraft} />
      )}
      {draft.step === 'details' && (
        <DetailsStep draft={draft} onChange={updateDraft} />
      )}
      {draft.step === 'review' && action && (
        <ReviewStep
          userId={userId}
          action={action}
          onEdit={step => updateDraft({ step })}
        />
      )}
    </Screen>
  );
}
