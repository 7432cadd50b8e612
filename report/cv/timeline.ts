import type {Locale} from '../../i18n/locale';
import {sectionNames} from '../../i18n/messages';
import {type Day, daysBetween} from '../../logbook/days';
import type {Period} from '../../logbook/sea-time/periods';
import {periodsAtSea, servedPeriod} from '../../logbook/sea-time/seaDays';
import {byVessel} from '../../logbook/sea-time/vessels';
import {yearOf} from '../../logbook/sea-time/years';
import {type Block, type Cell, cell, gap, heightOf, row} from './blocks';
import type {Career} from './career';
import {type Html, html} from './html';
import {rankLegend} from './legend';
import type {Section} from './pages';
import {PAGE_WIDTH, ROW_PADDINGS} from './sizes';
import {vesselName} from './vesselName';

const NAME_WIDTH = 166;
const CHART_WIDTH = PAGE_WIDTH - NAME_WIDTH;
const STRIP_HEIGHT = 14;
const NARROWEST_BAR = 2;
const YEAR_LABEL_WIDTH = 30;
const TALLEST_REPEATED_LEGEND = 100;

interface Scale {
  xOf(day: Day): number;
  ticks: {year: number; x: number}[];
}

const scaleFor = ({from, to}: Period): Scale => {
  const firstYear = yearOf(from, '01-01');
  const lastYear = yearOf(to, '01-01');
  const start = `${firstYear}-01-01`;
  const dayWidth =
    (CHART_WIDTH - NARROWEST_BAR) / daysBetween(start, `${lastYear}-12-31`);
  const xOf = (day: Day): number =>
    Math.round(daysBetween(start, day) * dayWidth);

  const yearsPerTick = Math.ceil(
    ((lastYear - firstYear + 1) * YEAR_LABEL_WIDTH) / CHART_WIDTH,
  );
  const ticks = [];
  for (let year = firstYear; year <= lastYear; year += yearsPerTick) {
    ticks.push({year, x: xOf(`${year}-01-01`)});
  }
  return {xOf, ticks};
};

const strip = (drawing: Html[]): Cell =>
  cell(CHART_WIDTH, [
    {
      html: html`<svg
        xmlns="http://www.w3.org/2000/svg"
        class="strip"
        width="${CHART_WIDTH}"
        height="${STRIP_HEIGHT}">
        ${drawing}
      </svg>`,
      height: STRIP_HEIGHT,
    },
  ]);

const axis = ({ticks}: Scale): Block[] =>
  row('spaced', [
    gap(NAME_WIDTH),
    strip(
      ticks
        .filter(({x}) => x + YEAR_LABEL_WIDTH <= CHART_WIDTH)
        .map(({year, x}) => html`<text x="${x}" y="10">${year}</text>`),
    ),
  ]);

/** The lines reach through the row's padding, to meet those of the next. */
const grid = ({ticks}: Scale, height: number): Html => {
  const [above, below] = ROW_PADDINGS.entry;
  const lines = ticks.map(({x}) => `M${x + 0.5} ${-above}V${height + below}`);
  return html`<path class="grid" d="${lines.join('')}" />`;
};

const bar = ({from, to}: Period, color: string, {xOf}: Scale): Html => {
  const width = Math.max(NARROWEST_BAR, xOf(to) - xOf(from));
  return html`<rect
    x="${xOf(from)}"
    y="2"
    width="${width}"
    height="10"
    rx="2"
    fill="${color}" />`;
};

export const timeline = (
  {contracts, today}: Career,
  locale: Locale,
): Section => {
  const served = contracts.filter(contract => servedPeriod(contract, today));
  const periods = periodsAtSea(served, today);
  if (periods.length === 0) {
    return {rows: []};
  }
  const scale = scaleFor({
    from: periods[0].from,
    to: periods[periods.length - 1].to,
  });
  const legend = rankLegend(served, locale);
  const ships = byVessel(served).flatMap(vessel => {
    const name = cell(NAME_WIDTH, vesselName(vessel, locale));
    const bars = vessel.flatMap(contract => {
      const period = servedPeriod(contract, today);
      return period ? bar(period, legend.colorOf(contract), scale) : [];
    });
    const [{height}] = row('plain', [name]);
    return row('entry', [name, strip([grid(scale, height), ...bars])]);
  });

  const title = locale.t(sectionNames.timeline);
  return heightOf(legend.rows) <= TALLEST_REPEATED_LEGEND
    ? {title, head: [...legend.rows, ...axis(scale)], rows: ships}
    : {title, head: axis(scale), rows: [...ships, ...legend.rows]};
};
