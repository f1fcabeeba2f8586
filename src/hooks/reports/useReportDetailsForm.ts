import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { boolean, object, string, type ObjectSchema } from 'yup';
import { CATEGORY_VALUES } from '../../config/categories';
import type { ReportDetails } from '../../types/draft';
import { countCodePoints } from '../../utils/countCodePoints';
import { formatNumber } from '../../utils/formatQuantity';

const MIN_TITLE_CODE_POINTS = 5;
export const MAX_TITLE_CODE_POINTS = 80;
export const MAX_DESCRIPTION_CODE_POINTS = 1000;

const detailsSchema: ObjectSchema<ReportDetails> = object({
  category: string().oneOf(CATEGORY_VALUES).required('Choose a category.'),
  title: string()
    .trim()
    .defined()
    .test(
      'minLength',
      `Write a title of at least ${MIN_TITLE_CODE_POINTS} characters.`,
      title => countCodePoints(title) >= MIN_TITLE_CODE_POINTS,
    )
    .test(
      'maxLength',
      `Keep the title to ${MAX_TITLE_CODE_POINTS} characters.`,
      title => countCodePoints(title) <= MAX_TITLE_CODE_POINTS,
    ),
  description: string()
    .trim()
    .defined()
    .test(
      'maxLength',
      `Keep the description to ${formatNumber(
        MAX_DESCRIPTION_CODE_POINTS,
      )} characters.`,
      text => countCodePoints(text) <= MAX_DESCRIPTION_CODE_POINTS,
    ),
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
