export const CANVAS_WIDTH = 2000;
export const CANVAS_HEIGHT = 1400;
export const ZONE_WIDTH = CANVAS_WIDTH / 2;

export const ZONES = ['left', 'right'] as const;

export const BRUSHES = [
  'marker',
  'pencil',
  'highlighter',
  'spray',
  'calligraphy',
  'neon',
  'rainbow',
  'airbrush',
  'sketchy',
  'eraser',
] as const;

export const MIN_BRUSH_SIZE = 1;
export const MAX_BRUSH_SIZE = 64;

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_SAVED_COLORS = 24;
export const MAX_RECENT_ROOMS = 100;
export const MAX_POINTS_PER_STROKE = 5_000;
export const MAX_STROKES_PER_ZONE = 25_000;
export const MAX_POINTS_PER_ZONE = 2_000_000;

/** The default and the maximum `limit` of a page of a room's history. */
export const MAX_STROKES_PER_PAGE = 1_000;

/** A live stroke's points are sent after this interval or at this count, whichever comes first. */
export const POINT_BATCH_INTERVAL_MS = 50;
export const POINT_BATCH_SIZE = 20;

/** A live stroke without new points for this long is displayed as done. */
export const STROKE_STALL_TIMEOUT_MS = 10_000;

/** A member is displayed as offline this long after the server's last contact with them. */
export const PRESENCE_TIMEOUT_MS = 15_000;

/** The phone app's URL scheme, and its iOS bundle identifier and Android package name. */
export const APP_SCHEME = 'halfsies';
export const APP_ID = 'app.halfsies';

/** The label of a zone whose author has left for good or deleted their account. */
export const FORMER_ARTIST_NAME = 'Former artist';
