import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import { findPartner } from '#shared/lib';
import { showNotice, useOpenRoom } from '#shared/model';

/** Announces the partner when they come online while this device is watching the room. */
export function usePartnerArrival(): void {
  const { session } = useOpenRoom();
  useEffect(
    () =>
      session.state.subscribe(({ room, isPartnerOnline }, previous) => {
        const partner = room && findPartner(room);
        const wasPartnerAbsent = previous.isPresenceKnown && !previous.isPartnerOnline;
        if (!partner || !isPartnerOnline || !wasPartnerAbsent) return;
        showNotice(`${partner.displayName} is here`);
        void impactAsync(ImpactFeedbackStyle.Light);
      }),
    [session],
  );
}
