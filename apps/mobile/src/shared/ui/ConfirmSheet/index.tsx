import type { UseMutationResult } from '@tanstack/react-query';
import { Text } from 'dripsy';
import { Button } from '../Button';
import { RequestFailure } from '../RequestFailure';
import { Sheet } from '../Sheet';

type Props = {
  title: string;
  paragraphs: string[];
  confirmLabel: string;
  mutation: UseMutationResult<void, Error, void>;
  onClose: () => void;
};

/** Asks before a request that cannot be undone, and stays open if the request fails. */
export function ConfirmSheet({ title, paragraphs, confirmLabel, mutation, onClose }: Props) {
  const runMutation = () => mutation.mutate(undefined, { onSuccess: onClose });
  return (
    <Sheet title={title} onClose={onClose}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="small">
          {paragraph}
        </Text>
      ))}
      <RequestFailure error={mutation.error} onRetry={runMutation} />
      <Button label={confirmLabel} tone="danger" isBusy={mutation.isPending} onPress={runMutation} />
      <Button label="Cancel" tone="neutral" onPress={onClose} />
    </Sheet>
  );
}
