import { pickStrokeContent, type DeviceEventResults } from '@halfsies/shared';
import type { Change } from '../storage/formats';
import type { RoomCopy } from './roomCopy';

/** Applies this device's own `change` to `copy`: the server acknowledges it instead of broadcasting it back. */
export function applyAcknowledgement(copy: RoomCopy, change: Change, result: DeviceEventResults[Change['name']]): void {
  if (change.name === 'stroke:end') {
    const { rev, order, seq, status, createdAt } = result as DeviceEventResults['stroke:end'];
    copy.applyStroke({ ...pickStrokeContent(change.payload), rev, order, seq, status, createdAt, mine: true });
  } else if (result.rev !== undefined) {
    copy.applyStatus(change.payload.id, change.name === 'stroke:status' ? change.payload.status : 'undone', result.rev);
  }
}
