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

  if (user && !user.isSuspended) {
    return <NewReportSteps userId={user.id} />;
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
