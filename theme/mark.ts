/**
 * Dittybox's mark, a small sea chest afloat, as one SVG path on a 48 by 48
 * grid. Fill it with the even-odd rule.
 */
export const MARK_PATH = [
  // The lid, parted by two straps.
  'M6 19v-2a9 9 0 0 1 5.25-8.18V19z',
  'M12.75 8.29A9 9 0 0 1 15 8h18a9 9 0 0 1 2.25 0.29V19H29.5v-0.5a3 3 0 0 0-3-3h-5a3 3 0 0 0-3 3V19h-5.75z',
  'M42 19v-2a9 9 0 0 0-5.25-8.18V19z',
  // The body, down to the waterline.
  'M6 20.5h5.25v13.95A8.5 8.5 0 0 1 6 32z',
  'M12.75 20.5h5.75V24a5.5 5.5 0 0 0 11 0v-3.5h5.75v13.95A8.5 8.5 0 0 1 30 32a8.5 8.5 0 0 1-12 0a8.5 8.5 0 0 1-5.25 2.45z',
  'M42 20.5h-5.25v13.95A8.5 8.5 0 0 0 42 32z',
  // The lock plate and its keyhole.
  'M20 18.5a1.5 1.5 0 0 1 1.5-1.5h5a1.5 1.5 0 0 1 1.5 1.5V24a4 4 0 0 1-8 0z',
  'M23.25 22.4l-0.5 3.1h2.5l-0.5-3.1a1.75 1.75 0 1 0-1.5 0z',
  // The wave.
  'M6 34.2a8.5 8.5 0 0 0 12 0a8.5 8.5 0 0 0 12 0a8.5 8.5 0 0 0 12 0v3.3a8.5 8.5 0 0 1-12 0a8.5 8.5 0 0 1-12 0a8.5 8.5 0 0 1-12 0z',
].join('');
