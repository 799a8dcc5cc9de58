import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** A time in the future, from a device clock that runs behind, also reads "Just now". */
export function formatLastActive(lastActiveAt: string, now = new Date()): string {
  if (differenceInMinutes(now, lastActiveAt) < 1) return 'Just now';
  return formatDistanceStrict(lastActiveAt, now, { addSuffix: true });
}
