/** Width and height of the coordinate space of BRAND_MARK_PATH. */
export const BRAND_MARK_SIZE = 100;

/** Size in points of the mark on the launch screens. */
export const LAUNCH_MARK_SIZE = 120;

const CASE =
  'M50 15A42 42 0 1 1 50 99A42 42 0 1 1 50 15Z' +
  'M50 24.5A32.5 32.5 0 1 0 50 89.5A32.5 32.5 0 1 0 50 24.5Z';

const CROWN =
  'M39 1H61A4.5 4.5 0 0 1 61 10H54.5V18H45.5V10H39A4.5 4.5 0 0 1 39 1Z';

const SIDE_BUTTON = 'M74.4 26.2L80.8 19.8A4.5 4.5 0 0 1 87.2 26.2L80.8 32.6Z';

const TRAIL_ARROW =
  'M48.4 31.6Q50 29.6 51.6 31.6L62.4 45.6Q64.4 48.5 61 48.5H53.8' +
  'C53.8 58 68 56 68 66.5C68 78 52 77 56 93L34 89' +
  'C32 71 56.5 72 56.5 66.5C56.5 62 46.2 62 46.2 48.5' +
  'H39Q35.6 48.5 37.6 45.6Z';

/**
 * A stopwatch whose hand is a trail that ends on the top of the minute. Filled
 * with the non-zero rule.
 */
export const BRAND_MARK_PATH = CASE + CROWN + SIDE_BUTTON + TRAIL_ARROW;
