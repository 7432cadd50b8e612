import {Html, html} from './html';
import {
  CHIP,
  GUTTER,
  ROW_PADDINGS,
  type RowKind,
  TEXT_STYLES,
  type TextStyle,
} from './sizes';
import {emsOf, wrap} from './wrap';

/** Markup whose height is known before it is printed, whatever the font. */
export interface Block {
  html: Html;
  height: number;
}

type Text = [style: TextStyle, text: string | false | undefined];

/** One of the things that a cell stacks. */
export type Part = Text | Block | false | undefined;

export type Align = 'left' | 'right';

export interface Cell {
  width: number;
  align: Align;
  blocks: Block[];
}

const BOLD_WIDENING = 1.05;

/** A taller row is printed in pieces, between which a page may end. */
const TALLEST_ROW = 280;

const pixelsPerEm = (style: TextStyle): number =>
  TEXT_STYLES[style].size * (TEXT_STYLES[style].bold ? BOLD_WIDENING : 1);

/** The width of a cell that holds any of the texts on one line. */
export const widthFor = (style: TextStyle, texts: string[]): number =>
  Math.floor(Math.max(0, ...texts.map(emsOf)) * pixelsPerEm(style)) +
  1 +
  GUTTER;

export const heightOf = (blocks: Block[]): number =>
  blocks.reduce((sum, {height}) => sum + height, 0);

export const htmlOf = (blocks: Block[]): Html =>
  new Html(blocks.reduce((markup, block) => markup + block.html.markup, ''));

export const chip = (kind: string, text: string): Block => ({
  html: html`<div class="status ${kind}">${text}</div>`,
  height: CHIP.height,
});

export const chipWidthFor = (texts: string[]): number =>
  widthFor('small', texts) + 2 * CHIP.padding;

// A table says the same rank, flag and issuer over and over.
const knownLines = new Map<string, Block[]>();

/** Text is broken into lines here, and the print engine is told not to wrap. */
const linesOf = ([style, text]: Text, width: number): Block[] => {
  if (!text) {
    return [];
  }
  const key = `${style} ${width} ${text}`;
  let lines = knownLines.get(key);
  if (!lines) {
    lines = wrap(text, (width - GUTTER) / pixelsPerEm(style)).map(line => ({
      html: html`<p class="${style}">${line}</p>`,
      height: TEXT_STYLES[style].height,
    }));
    knownLines.set(key, lines);
  }
  return lines;
};

export const cell = (
  width: number,
  parts: Part[],
  align: Align = 'left',
): Cell => {
  const blocks: Block[] = [];
  for (const part of parts) {
    if (Array.isArray(part)) {
      blocks.push(...linesOf(part, width));
    } else if (part) {
      blocks.push(part);
    }
  }
  return {width, align, blocks};
};

export const gap = (width: number): Cell => cell(width, []);

/** Consecutive runs of items, each within the limit unless one item alone exceeds it. */
const runsWithin = <Item>(
  limit: number,
  items: Item[],
  sizeOf: (item: Item) => number,
): Item[][] => {
  const runs: Item[][] = [];
  let used = Infinity;
  for (const item of items) {
    if (used + sizeOf(item) > limit) {
      runs.push([]);
      used = 0;
    }
    runs[runs.length - 1].push(item);
    used += sizeOf(item);
  }
  return runs;
};

const wholeRow = (kind: RowKind, cells: Cell[]): Block => {
  const [above, below] = ROW_PADDINGS[kind];
  let tallest = 0;
  let markup = '';
  for (const {width, align, blocks} of cells) {
    tallest = Math.max(tallest, heightOf(blocks));
    markup += `<div class="${align}" style="width:${width}px">${
      htmlOf(blocks).markup
    }</div>`;
  }
  const height = above + tallest + below;
  return {
    html: new Html(
      `<div class="row ${kind}" style="height:${height}px">${markup}</div>`,
    ),
    height,
  };
};

/** Cells side by side. */
export const row = (kind: RowKind, cells: Cell[]): Block[] => {
  const whole = wholeRow(kind, cells);
  if (whole.height <= TALLEST_ROW) {
    return [whole];
  }
  const pieces = cells.map(({blocks}) =>
    runsWithin(TALLEST_ROW, blocks, ({height}) => height),
  );
  const length = Math.max(...pieces.map(each => each.length));
  return Array.from({length}, (_, piece) =>
    wholeRow(
      kind,
      cells.map((each, index) => ({
        ...each,
        blocks: pieces[index][piece] ?? [],
      })),
    ),
  );
};

/** Cells side by side, in as many rows of that width as they need. */
export const wrappingRow = (
  kind: RowKind,
  width: number,
  cells: Cell[],
): Block[] =>
  runsWithin(width, cells, each => each.width).flatMap(run => row(kind, run));
