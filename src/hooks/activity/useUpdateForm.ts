import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import { MAX_UPDATE_CODE_POINTS } from '../../config/activity';
import { buildTextSchema } from '../../utils/textSchema';
import { useTextDraft } from './useTextDraft';

type Options = {
  /** The report that the text is for, or the unsent update that it replaces. */
  targetId: string;
  isTextRequired: boolean;
  initialText?: string;
};

const optionalText = buildTextSchema('text', 0, MAX_UPDATE_CODE_POINTS);
const requiredText = optionalText.required('Write a few words first.');

/** The text of an update or a resolution note. */
export function useUpdateForm({
  targetId,
  isTextRequired,
  initialText = '',
}: Options) {
  const { restoredText, saveText, deleteDraft } = useTextDraft(
    targetId,
    initialText,
  );
  const { control, handleSubmit } = useForm<{ text: string }>({
    resolver: yupResolver(
      object({ text: isTextRequired ? requiredText : optionalText }),
    ),
    defaultValues: { text: restoredText },
  });
  const text = useWatch({ control, name: 'text' });

  useEffect(() => saveText(text), [saveText, text]);

  return {
    control,
    handleSubmit,
    hasChangedText: text.trim() !== initialText,
    deleteDraft,
  };
}
