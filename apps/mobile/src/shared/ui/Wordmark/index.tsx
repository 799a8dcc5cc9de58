import { Text } from 'dripsy';

type Props = { variant: 'logo' | 'hero' };

export function Wordmark({ variant }: Props) {
  return (
    <Text role="heading" variant={variant} allowFontScaling={false} sx={{ color: 'brightRose', textAlign: 'center' }}>
      Half
      <Text variant={variant} allowFontScaling={false} sx={{ color: 'brightViolet' }}>
        sies
      </Text>
    </Text>
  );
}
