/**
 * In CSS pixels. Inside its margins, A4 is 697 by 1026 on Android. WebKit starts
 * from 653 across and shrinks anything wider to fit, which makes it 696 by 1024.
 */
export const PAGE_WIDTH = 696;
export const PAGE_HEIGHT = 1020;

/** After each cell's text. */
export const GUTTER = 6;

export const TEXT_STYLES = {
  name: {size: 26, height: 32, bold: true},
  rank: {size: 16, height: 22, bold: true},
  figure: {size: 18, height: 23, bold: true},
  title: {size: 13, height: 17, bold: true},
  fact: {size: 12, height: 16, bold: false},
  strong: {size: 11, height: 14, bold: true},
  body: {size: 11, height: 14, bold: false},
  small: {size: 10, height: 14, bold: false},
  label: {size: 10, height: 14, bold: false},
  detail: {size: 10, height: 12, bold: false},
};

export type TextStyle = keyof typeof TEXT_STYLES;

/** The space above and below a row's cells. Any border lies inside the lower one. */
export const ROW_PADDINGS = {
  plain: [0, 0],
  spaced: [7, 0],
  header: [16, 16],
  heading: [16, 5],
  columns: [3, 4],
  entry: [2, 3],
  figures: [8, 8],
  totals: [5, 6],
  footer: [12, 0],
};

export type RowKind = keyof typeof ROW_PADDINGS;

export const CHIP = {height: 14, padding: 5};
export const PHOTO = {width: 98, height: 126};
