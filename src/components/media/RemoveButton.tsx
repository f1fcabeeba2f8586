import { StyleSheet } from 'react-native';
import IconButton from '../ui/IconButton';

type Props = { label: string; isDisabled?: boolean; onPress(): void };

/** Sits in the top right corner of a photo or a video. */
export default function RemoveButton(props: Props) {
  return (
    <IconButton
      icon="close"
      variant="overlay"
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 0, right: 0 },
});
