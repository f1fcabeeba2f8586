import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { getErrorMessage } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import {
  emailSchema,
  INVALID_EMAIL_MESSAGE,
  INVALID_PHONE_MESSAGE,
  phoneSchema,
} from '../../hooks/auth/fieldSchemas';
import {
  useCodeRequest,
  type CodePurpose,
} from '../../hooks/auth/useCodeRequest';
import { showToast } from '../../stores/toastStore';
import FormTextField from '../form/FormTextField';
import TextLink from '../ui/TextLink';
import { EMAIL_FIELD_PROPS, PHONE_FIELD_PROPS } from './fieldProps';
import SubmitButton from './SubmitButton';

type Props = {
  purpose: CodePurpose;
  defaultAddress?: string;
  hint?: string;
  /**
   * `address` is the trimmed email address, or the phone number in E.164 form.
   * `isEarlierCode` is true if the daily limit refused a new code.
   */
  onSent(address: string, isEarlierCode: boolean): void;
};

const PHONE_FORM = {
  schema: object({ address: phoneSchema }),
  fieldProps: PHONE_FIELD_PROPS,
  invalidMessage: INVALID_PHONE_MESSAGE,
};

const EMAIL_FORM = {
  schema: object({ address: emailSchema }),
  fieldProps: EMAIL_FIELD_PROPS,
  invalidMessage: INVALID_EMAIL_MESSAGE,
};

const FORMS = {
  signIn: PHONE_FORM,
  verifyPhone: PHONE_FORM,
  verifyEmail: EMAIL_FORM,
  resetPassword: EMAIL_FORM,
};

export default function CodeRequestForm({
  purpose,
  defaultAddress = '',
  hint,
  onSent,
}: Props) {
  const { schema, fieldProps, invalidMessage } = FORMS[purpose];
  const codeRequest = useCodeRequest(purpose);
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { address: defaultAddress },
  });
  const isAddressInvalid = hasErrorCode(codeRequest.error, 'validation_failed');
  const limitedAddress = hasErrorCode(codeRequest.error, 'code_limit_reached')
    ? codeRequest.variables
    : undefined;

  const requestCode = handleSubmit(({ address }) =>
    codeRequest.mutate(address, {
      onSuccess: () => onSent(address, false),
      onError: error => {
        if (hasErrorCode(error, 'validation_failed')) {
          setError('address', { message: invalidMessage });
        } else if (hasErrorCode(error, 'code_resend_too_soon')) {
          // A lost response or a step back: the earlier code needs its field.
          showToast(getErrorMessage(error), 'info');
          onSent(address, false);
        }
      },
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        {...fieldProps}
        hint={limitedAddress === undefined ? hint : undefined}
        // A lock belongs to one address, so another can be tried at once.
        onChange={codeRequest.isError ? codeRequest.reset : undefined}
        enterKeyHint="send"
        onSubmitEditing={requestCode}
      />
      {limitedAddress !== undefined && (
        <TextLink
          label="I already have a code"
          onPress={() => onSent(limitedAddress, true)}
        />
      )}
      <SubmitButton
        label="Send code"
        trailingIcon="arrow-right"
        onPress={requestCode}
        error={isAddressInvalid ? null : codeRequest.error}
        isBusy={codeRequest.isPending}
      />
    </>
  );
}
