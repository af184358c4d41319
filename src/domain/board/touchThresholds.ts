// Distances are in screen points.

/** A drag takes the nearest piece within this distance. */
export const GRAB_DISTANCE = 22;
/** Erase takes the nearest stroke or item within this distance. */
export const ERASE_DISTANCE = 16;
/** A note or mini goal counts as at least this far away, so a token or stroke on it is reachable. */
export const RECTANGLE_MIN_DISTANCE = 12;
/** A touch on a piece that travels less than this is a tap and does not move the piece. */
export const TAP_MAX_TRAVEL = 4;
export const LONG_PRESS_MAX_TRAVEL = 8;
export const LONG_PRESS_DELAY_MS = 500;
/**
 * The last part of LONG_PRESS_DELAY_MS, which has a timer of its own. If the JavaScript thread was
 * blocked, the move events that were queued meanwhile arrive during it and cancel the long press.
 */
export const LONG_PRESS_CONFIRMATION_MS = 100;
