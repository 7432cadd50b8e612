import {type Day, daysBetween} from '../../logbook/days';
import type {Contract} from '../../logbook/records/contract';
import type {Period} from '../../logbook/sea-time/periods';
import {servedPeriod} from '../../logbook/sea-time/seaDays';
import {yearOf} from '../../logbook/sea-time/years';
import type {Career} from './career';
import {type Html, html} from './html';

const CHART_WIDTH = 440;
const LANE_HEIGHT = 16;
const NARROWEST_BAR = 2;
const YEAR_LABEL_WIDTH = 30;

// A block is never split, so each page of a long timeline has the years above it.
const LANES_IN_BLOCK = 12;

interface Lane {
  contract: Contract;
  served: Period;
}

interface Scale {
  xOf(day: Day): number;
  ticks: {year: number; x: number}[];
}

const scaleFor = (lanes: Lane[]): Scale => {
  const firstYear = Math.min(
    ...lanes.map(({served}) => yearOf(served.from, '01-01')),
  );
  const lastYear = Math.max(
    ...lanes.map(({served}) => yearOf(served.to, '01-01')),
  );
  const start = `${firstYear}-01-01`;
  const dayWidth = CHART_WIDTH / daysBetween(start, `${lastYear + 1}-01-01`);
  const xOf = (day: Day): number => daysBetween(start, day) * dayWidth;

  const yearsPerTick = Math.ceil(
    ((lastYear - firstYear + 1) * YEAR_LABEL_WIDTH) / CHART_WIDTH,
  );
  const ticks = [];
  for (let year = firstYear; year <= lastYear; year += yearsPerTick) {
    ticks.push({year, x: xOf(`${year}-01-01`)});
  }
  return {xOf, ticks};
};

const strip = (label: Html | undefined, drawing: Html[]): Html =>
  html`<div class="lane">
    <div class="name">${label}</div>
    <svg viewBox="0 0 ${CHART_WIDTH} ${LANE_HEIGHT}">${drawing}</svg>
  </div>`;

const axis = ({ticks}: Scale): Html =>
  strip(
    undefined,
    ticks
      .filter(({x}) => x + YEAR_LABEL_WIDTH <= CHART_WIDTH)
      .map(({year, x}) => html`<text x="${x}" y="11">${year}</text>`),
  );

/** Every contract has a lane of its own, so no two labels can collide. */
const lane = ({contract, served}: Lane, {xOf, ticks}: Scale): Html => {
  const left = xOf(served.from);
  const width = Math.max(NARROWEST_BAR, xOf(served.to) - left);
  return strip(
    html`<b>${contract.vesselName}</b>
      <span class="detail">${contract.rank}</span>`,
    [
      ...ticks.map(
        ({x}) =>
          html`<rect
            class="grid"
            x="${x}"
            width="0.75"
            height="${LANE_HEIGHT}" />`,
      ),
      html`<rect
        class="bar"
        x="${left}"
        y="3"
        width="${width}"
        height="10"
        rx="2" />`,
    ],
  );
};

export const timeline = ({contracts, today}: Career): Html[] => {
  const lanes = contracts.flatMap(contract => {
    const served = servedPeriod(contract, today);
    return served ? [{contract, served}] : [];
  });
  if (lanes.length === 0) {
    return [];
  }
  const scale = scaleFor(lanes);
  const blockSize = Math.ceil(
    lanes.length / Math.ceil(lanes.length / LANES_IN_BLOCK),
  );
  const blocks: Html[] = [];
  for (let first = 0; first < lanes.length; first += blockSize) {
    const drawn = lanes
      .slice(first, first + blockSize)
      .map(each => lane(each, scale));
    blocks.push(html`<div class="whole">${axis(scale)}${drawn}</div>`);
  }
  return blocks;
};
