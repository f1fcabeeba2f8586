import Text from '../ui/Text';

type Props = { address: string };

export default function CodeSentMessage({ address }: Props) {
  return (
    <Text color="textSecondary">
      We sent it to <Text variant="bodyStrong">{address}</Text>.{'\n'}
      It works for 10 minutes.
    </Text>
  );
}
