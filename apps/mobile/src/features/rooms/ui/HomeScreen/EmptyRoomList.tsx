import { Text, View } from 'dripsy';
import { Icon, Spinner } from '#shared/ui';

type Props = { isLoading: boolean };

export function EmptyRoomList({ isLoading }: Props) {
  return (
    <View
      variant="layout.center"
      sx={{ minHeight: 200, gap: 8, padding: 'md', borderWidth: 2, borderStyle: 'dashed', borderColor: 'line' }}
    >
      {isLoading ? (
        <Spinner />
      ) : (
        <>
          <Icon name="images" color="muted" scale={2} />
          <Text variant="smallBold" sx={{ textAlign: 'center' }}>
            No rooms yet
          </Text>
          <Text variant="caption" sx={{ textAlign: 'center' }}>
            Create one and send the code.
          </Text>
        </>
      )}
    </View>
  );
}
