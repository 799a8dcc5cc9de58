import { View } from 'dripsy';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '#shared/model';
import { Bar, CompactText, ConfirmSheet, IconButton } from '#shared/ui';
import { useProfile } from '../../api/useProfile';
import { useSignOut } from '../../api/useSignOut';

export function AccountBar() {
  const profile = useProfile();
  const signOut = useSignOut();
  const { sync } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestSignOut(): Promise<void> {
    // Another browser tab may have added changes.
    const isOutboxEmpty = (await sync.reloadOutbox()) && sync.state.getState().pendingCount === 0;
    if (isOutboxEmpty) signOut.mutate();
    else setIsConfirming(true);
  }

  return (
    <Bar edge="top">
      <View variants={['layout.row', 'layout.column']}>
        <CompactText variant="large" sx={{ flex: 1, paddingX: 'sm', textAlign: 'left' }}>
          {profile?.displayName}
        </CompactText>
        <IconButton label="Settings" icon="settingsCog" onPress={() => router.navigate('/settings')} />
        <IconButton
          label="Sign out"
          icon="logout"
          isDisabled={signOut.isPending}
          onPress={() => void requestSignOut()}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          paragraphs={[
            'Some of your strokes haven’t been sent yet. Signing out deletes them from this device.',
            'To keep them, stay signed in until you are back online.',
          ]}
          confirmLabel="Sign out anyway"
          mutation={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Bar>
  );
}
