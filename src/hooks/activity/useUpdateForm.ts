import { yupResolver } from '@hookform/resolvers/yup';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import { MAX_UPDATE_CODE_POINTS } from '../../config/activity';
import { getCurrentUser } from '../../stores/sessionStore';
import { getUpdateDraft, setUpdateDraft } from '../../stores/updateDraftStore';
import { buildTextSchema } from '../../utils/textSchema';

type Options = {
  /** The report that the text is for, or the unsent update that it replaces. */
  targetId: string;
  isTextRequired: boolean;
  initialText?: string;
};

const optionalText = buildTextSchema('text', 0, MAX_UPDATE_CODE_POINTS);
const requiredText = optionalText.required('Write a few words first.');

/** The text of an update or a resolution note. It survives the end of the process. */
export function useUpdateForm({
  targetId,
  isTextRequired,
  initialText = '',
}: Options) {
  const routeName = useRoute().name;
  const [draftKey] = useState(
    () => `${getCurrentUser()?.id}/${routeName}/${targetId}`,
  );
  const { control, handleSubmit } = useForm<{ text: string }>({
    resolver: yupResolver(
      object({ text: isTextRequired ? requiredText : optionalText }),
    ),
    defaultValues: { text: getUpdateDraft(draftKey) ?? initialText },
  });
  const text = useWatch({ control, name: 'text' });
  const hasChangedText = text.trim() !== initialText;

  useEffect(() => {
    setUpdateDraft(draftKey, hasChangedText ? text : undefined);
  }, [draftKey, hasChangedText, text]);

  return {
    control,
    handleSubmit,
    hasChangedText,
    deleteDraft: () => setUpdateDraft(draftKey, undefined),
  };
}
