import { useIsFocused } from '@react-navigation/native';
import AuthLayout from '../../components/auth/AuthLayout';
import { DISPLAY_NAME_FIELD_PROPS } from '../../components/auth/fieldProps';
import SubmitButton from '../../components/auth/SubmitButton';
import FormTextField from '../../components/form/FormTextField';
import TextLink from '../../components/ui/TextLink';
import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import { DEFAULT_DISPLAY_NAME } from '../../hooks/auth/useSignIn';
import { useBackHandler } from '../../hooks/useBackHandler';
import { finishSignIn } from '../../navigation/signInFlow';

export default function ChooseNameScreen() {
  const { control, update, saveName } = useDisplayNameForm('', finishSignIn);
  // The user is signed in already, so no exit leads back to the sign-in form.
  useBackHandler(useIsFocused(), finishSignIn);

  return (
    <AuthLayout
      leading="close"
      onLeadingPress={finishSignIn}
      icon="hand-wave-outline"
      title="Akwaaba!"
      message="Your account is ready. What should your neighbours call you?"
    >
      <FormTextField
        control={control}
        name="displayName"
        {...DISPLAY_NAME_FIELD_PROPS}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      <SubmitButton
        label="Save name"
        trailingIcon="arrow-right"
        onPress={saveName}
        error={update.error}
        isBusy={update.isPending}
      />
      <TextLink
        label={`Stay “${DEFAULT_DISPLAY_NAME}” for now`}
        onPress={finishSignIn}
      />
    </AuthLayout>
  );
}
