import { CANVAS_HEIGHT, CANVAS_WIDTH, FORMER_ARTIST_NAME, ZONE_WIDTH, type ZONES } from './constants';

export type Zone = (typeof ZONES)[number];
export type Rect = Readonly<{ x: number; y: number; width: number; height: number }>;

export const HOST_ZONE = 'left' satisfies Zone;
export const GUEST_ZONE = 'right' satisfies Zone;

export const CANVAS_RECT: Rect = { x: 0, y: 0, width: CANVAS_WIDTH, height: CANVAS_HEIGHT };

export const ZONE_RECTS: Readonly<Record<Zone, Rect>> = {
  left: { x: 0, y: 0, width: ZONE_WIDTH, height: CANVAS_HEIGHT },
  right: { x: ZONE_WIDTH, y: 0, width: ZONE_WIDTH, height: CANVAS_HEIGHT },
};

export function getOppositeZone(zone: Zone): Zone {
  return zone === 'left' ? 'right' : 'left';
}

/** The `partnerName` of a member who is alone in `ownZone`: only the guest's seat can be taken again. */
export function getAbsentPartnerName(ownZone: Zone): string | null {
  return ownZone === HOST_ZONE ? null : FORMER_ARTIST_NAME;
}
