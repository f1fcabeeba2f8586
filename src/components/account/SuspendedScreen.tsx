import FullHeightScrollView from '../ui/FullHeightScrollView';
import Screen from '../ui/Screen';
import ScreenHeader from '../ui/ScreenHeader';
import SuspendedState from './SuspendedState';

type Props = { title: string };

/** Replaces a form's screen for a suspended user. */
export default function SuspendedScreen({ title }: Props) {
  return (
    <Screen background="surface">
      <ScreenHeader title={title} leading="close" />
      <FullHeightScrollView>
        <SuspendedState />
      </FullHeightScrollView>
    </Screen>
  );
}
