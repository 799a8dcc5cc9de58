import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import { findPartner } from '#shared/lib';
import { showNotice, useOpenRoom } from '#shared/model';

/** Announces the partner when they come online. */
export function usePartnerArrival(): void {
  const { session } = useOpenRoom();
  useEffect(
    () =>
      session.state.subscribe(({ room, isPartnerOnline }, previous) => {
        const partner = room && findPartner(room);
        if (!partner || !isPartnerOnline || previous.isPartnerOnline) return;
        showNotice(`${partner.displayName} is here`);
        void impactAsync(ImpactFeedbackStyle.Light);
      }),
    [session],
  );
}
