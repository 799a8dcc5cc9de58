import { FORMER_ARTIST_NAME } from '@halfsies/shared';
import { useState } from 'react';
import { Button, ConfirmSheet } from '#shared/ui';
import { useDeleteAccount } from '../../api/useDeleteAccount';

export function DeleteAccountButton() {
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Delete account" icon="trash" tone="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          paragraphs={[
            'What goes: your name, your ID, your saved colors and your seat in every room.',
            `What stays: the strokes you drew, shown to your partners as “${FORMER_ARTIST_NAME}”.`,
            'This can’t be undone.',
          ]}
          confirmLabel="Delete forever"
          mutation={deletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
