import { Text, type Sx } from 'dripsy';
import { useAnnouncement } from '../useAnnouncement';

type Props = { message: string; sx?: Sx };

export function ErrorText({ message, sx }: Props) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="small" sx={{ color: 'red', flexShrink: 1, ...sx }}>
      {message}
    </Text>
  );
}
