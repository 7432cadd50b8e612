/**
 * Dittybox's mark, a small chest with a keyhole, as one SVG path on a 48 by 48
 * grid. Fill it with the even-odd rule.
 */
export const MARK_PATH = [
  'M6 21v-3a9 9 0 0 1 9-9h18a9 9 0 0 1 9 9v3H31v-1a3 3 0 0 0-3-3h-8a3 3 0 0 0-3 3v1z',
  'M6 23h11v5a5 5 0 0 0 5 5h4a5 5 0 0 0 5-5v-5h11v13a3 3 0 0 1-3 3H9a3 3 0 0 1-3-3z',
  'M19 20a1 1 0 0 1 1-1h8a1 1 0 0 1 1 1v8a3 3 0 0 1-3 3h-4a3 3 0 0 1-3-3z',
  'M23 25.2l-.5 3.3h3l-.5-3.3a2 2 0 1 0-2 0z',
].join('');
