import type { KeyValueStorage, SyncClient, SyncState } from '@halfsies/sync';
import { useStore } from 'zustand';
import { createRequiredContext, type LayerCaches } from '#shared/lib';

/** What exists only while someone is signed in. */
export type Account = { token: string; storage: KeyValueStorage; layerCaches: LayerCaches; sync: SyncClient };

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export function useSyncState<Selected>(selector: (state: SyncState) => Selected): Selected {
  return useStore(useAccount().sync.state, selector);
}
