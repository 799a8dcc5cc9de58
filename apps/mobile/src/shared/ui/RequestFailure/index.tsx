import { View } from 'dripsy';
import { isRetryable } from '#shared/api';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';

type Props = { error: Error | null; onRetry: () => void };

/** A request's error, with Retry unless the server's refusal is final. */
export function RequestFailure({ error, onRetry }: Props) {
  if (!error) return null;
  return (
    <View variant="layout.row" sx={{ gap: 8, justifyContent: 'space-between' }}>
      <ErrorText message={error.message} />
      {isRetryable(error) && <Button label="Retry" tone="neutral" onPress={onRetry} />}
    </View>
  );
}
