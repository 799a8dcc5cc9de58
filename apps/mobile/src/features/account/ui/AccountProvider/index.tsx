import type { ReactNode } from 'react';
import { AccountContext } from '#shared/model';
import { useAccountLifecycle } from '../../model/useAccountLifecycle';

type Props = { userId: string; token: string; children: ReactNode };

export function AccountProvider({ userId, token, children }: Props) {
  const account = useAccountLifecycle(userId, token);
  return account && <AccountContext value={account}>{children}</AccountContext>;
}
