import type { Presence } from '@halfsies/shared';
import { Timer } from '../timer';

/** Whether to display the partner as online. */
export class PartnerPresence {
  isOnline = false;
  isKnown = false;
  private readonly graceTimer = new Timer();

  constructor(private readonly onChange: () => void) {}

  /** `presence` is null if there is no partner. */
  applyPresence(presence: Presence | null): void {
    this.graceTimer.stop();
    const isInGracePeriod = presence !== null && !presence.online && presence.graceMs > 0;
    if (isInGracePeriod) this.graceTimer.start(presence.graceMs, () => this.applyPresence(null));
    this.isOnline = isInGracePeriod || presence?.online === true;
    this.isKnown = true;
    this.onChange();
  }

  /** Call when this device stops watching the room. */
  markUnknown(): void {
    this.graceTimer.stop();
    this.isOnline = false;
    this.isKnown = false;
    this.onChange();
  }
}
