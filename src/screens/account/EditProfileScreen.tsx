import ContactRows from '../../components/account/ContactRows';
import HomeAreaRows from '../../components/account/HomeAreaRows';
import { DISPLAY_NAME_FIELD_PROPS } from '../../components/auth/fieldProps';
import SubmitButton from '../../components/auth/SubmitButton';
import FormScrollView from '../../components/form/FormScrollView';
import FormTextField from '../../components/form/FormTextField';
import BottomActionBar from '../../components/ui/BottomActionBar';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useCurrentUser } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

const SUSPENDED_FIELD_PROPS = {
  readOnly: true,
  hint: 'You cannot change your name while your account is suspended.',
};

export default function EditProfileScreen() {
  const user = useCurrentUser();
  const { control, hasChanges, update, saveName } = useDisplayNameForm(
    user?.displayName ?? '',
    finishNameEdit,
  );
  const closeScreenAfterSave = useDiscardConfirmation(hasChanges, {
    title: 'Discard your new name?',
    message: 'It has not been saved.',
    submission: update,
  });

  function finishNameEdit() {
    showToast('Your name has been saved.');
    closeScreenAfterSave();
  }

  return (
    <Screen background="surface" hasBottomBar>
      <ScreenHeader title="Edit profile" />
      <FormScrollView isLocked={update.isPending}>
        <FormTextField
          control={control}
          name="displayName"
          {...DISPLAY_NAME_FIELD_PROPS}
          {...(user?.isSuspended && SUSPENDED_FIELD_PROPS)}
          enterKeyHint="done"
        />
        {user && <HomeAreaRows homeArea={user.homeArea} />}
        {user && <ContactRows user={user} />}
      </FormScrollView>
      <BottomActionBar>
        <SubmitButton
          label={hasChanges ? 'Save' : 'Done'}
          onPress={hasChanges ? saveName : closeScreenAfterSave}
          error={update.error}
          isBusy={update.isPending}
        />
      </BottomActionBar>
    </Screen>
  );
}
