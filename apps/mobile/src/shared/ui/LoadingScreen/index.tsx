import { Text, View } from 'dripsy';
import { Screen } from '../Screen';
import { Spinner } from '../Spinner';

type Props = { message: string };

export function LoadingScreen({ message }: Props) {
  return (
    <Screen>
      <View variant="layout.center" sx={{ flexGrow: 1, gap: 16 }}>
        <Spinner />
        <Text variant="small">{message}</Text>
      </View>
    </Screen>
  );
}
