import { queryOptions } from '@tanstack/react-query';
import { loadSkia } from '#shared/lib';

export const skiaQuery = queryOptions({
  queryKey: ['skia'],
  queryFn: loadSkia,
  staleTime: 'static',
  gcTime: Infinity,
  structuralSharing: false,
});
