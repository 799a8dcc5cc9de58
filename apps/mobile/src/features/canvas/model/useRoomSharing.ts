import { buildInviteLink } from '@halfsies/shared';
import { setStringAsync } from 'expo-clipboard';
import { shareText } from '#shared/lib';
import { showNotice, useOpenRoom, useServices } from '#shared/model';

export function useRoomSharing() {
  const { inviteOrigin } = useServices();
  const { code } = useOpenRoom().room;
  const showFailure = () => showNotice(`That didn’t work. The code is ${code}`, 'error');

  function copyCode(): void {
    setStringAsync(code).then((isCopied) => (isCopied ? showNotice('Code copied') : showFailure()), showFailure);
  }

  function shareLink(): void {
    shareText(`Draw with me on Halfsies: ${buildInviteLink(inviteOrigin, code)}`).then((outcome) => {
      if (outcome === 'copied') showNotice('Invite link copied');
    }, showFailure);
  }

  return { copyCode, shareLink };
}
