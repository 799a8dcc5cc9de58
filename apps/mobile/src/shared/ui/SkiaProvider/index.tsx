import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { skiaQuery } from '#shared/api';
import { SkiaContext } from '#shared/lib';
import { LoadingScreen } from '../LoadingScreen';
import { MessageScreen } from '../MessageScreen';

type Props = { children: ReactNode };

export function SkiaProvider({ children }: Props) {
  const { data, isError, refetch } = useQuery(skiaQuery);
  if (data) return <SkiaContext value={data}>{children}</SkiaContext>;
  if (!isError) return <LoadingScreen message="Getting the brushes ready…" />;
  return (
    <MessageScreen
      title="The brushes didn’t load"
      description="Check your connection and try again."
      onRetry={() => void refetch()}
    />
  );
}
