import { Text } from 'dripsy';
import { useAnnouncement } from '../useAnnouncement';

type Props = { message: string };

export function ErrorText({ message }: Props) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="small" sx={{ color: 'red', flexShrink: 1 }}>
      {message}
    </Text>
  );
}
