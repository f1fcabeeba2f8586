import { useState } from 'react';
import SuspendedState from '../../components/account/SuspendedState';
import NewReportSteps from '../../components/newReport/NewReportSteps';
import EmptyState from '../../components/ui/EmptyState';
import FullHeightScrollView from '../../components/ui/FullHeightScrollView';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useProfile } from '../../hooks/account/useProfile';
import { openSignIn } from '../../navigation/signInFlow';

export default function NewReportScreen() {
  const user = useProfile();
  const [preparingUserId, setPreparingUserId] = useState<string | null>(null);
  // Unmounting the steps would discard the media that is being prepared.
  const userId = user && !user.isSuspended ? user.id : preparingUserId;

  if (userId) {
    return (
      <NewReportSteps
        key={userId}
        userId={userId}
        isPreparingMedia={preparingUserId === userId}
        onPreparingMediaChange={isPreparing =>
          setPreparingUserId(isPreparing ? userId : null)
        }
      />
    );
  }
  return (
    <Screen background="surface">
      <ScreenHeader title="New report" leading="close" />
      <FullHeightScrollView>
        {user ? (
          <SuspendedState />
        ) : (
          <EmptyState
            icon="login"
            title="Sign in to carry on"
            message="Your draft is saved on this phone."
            action={{ label: 'Sign in', onPress: openSignIn }}
          />
        )}
      </FullHeightScrollView>
    </Screen>
  );
}
