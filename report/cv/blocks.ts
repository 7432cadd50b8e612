import {type Content, type Html, html} from './html';

/**
 * The phones' print engines honour "keep this block whole" but not "keep with
 * the next". So every row is a block, and a heading shares one with its first row.
 */
export const keptWithFirst = (
  heading: Content,
  [first, ...rest]: Html[],
): Html[] =>
  first ? [html`<div class="whole">${heading}${first}</div>`, ...rest] : [];

/** Widths are in percent. */
export const row = (
  widths: number[],
  cells: Content[],
  kind: 'row' | 'row head' = 'row',
): Html =>
  html`<div class="${kind}">
    ${cells.map(
      (cell, index) =>
        html`<div style="width: ${widths[index]}%">${cell}</div>`,
    )}
  </div>`;

export const table = (
  widths: number[],
  headings: string[],
  rows: Html[],
): Html[] => keptWithFirst(row(widths, headings, 'row head'), rows);

export const withDetail = (main: Content, detail: Content): Html =>
  html`<div>${main}</div>
    <div class="detail">${detail}</div>`;
