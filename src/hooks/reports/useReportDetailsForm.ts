import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { boolean, object, string, type ObjectSchema } from 'yup';
import { CATEGORY_VALUES } from '../../config/categories';
import type { ReportDetails } from '../../types/draft';
import { buildTextSchema } from '../../utils/textSchema';

const MIN_TITLE_CODE_POINTS = 5;
export const MAX_TITLE_CODE_POINTS = 80;
export const MAX_DESCRIPTION_CODE_POINTS = 1000;

const detailsSchema: ObjectSchema<ReportDetails> = object({
  category: string().oneOf(CATEGORY_VALUES).required('Choose a category.'),
  title: buildTextSchema('title', MIN_TITLE_CODE_POINTS, MAX_TITLE_CODE_POINTS),
  description: buildTextSchema('description', 0, MAX_DESCRIPTION_CODE_POINTS),
  anonymous: boolean().defined(),
});

export function useReportDetailsForm(defaults: Partial<ReportDetails>) {
  return useForm<ReportDetails>({
    resolver: yupResolver(detailsSchema),
    defaultValues: {
      title: '',
      description: '',
      anonymous: false,
      ...defaults,
    },
  });
}
