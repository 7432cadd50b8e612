import {STATUSES} from '../../logbook/documents/status';
import {brand, lightColors as colors, STATUS_TONES} from '../../theme/colors';
import {Html, html} from './html';

const statusRules = STATUSES.map(status => {
  const {text, background} = colors.tones[STATUS_TONES[status]];
  return `.${status} { color: ${text}; background: ${background}; }`;
}).join('\n');

// Margins are whole pixels, since fractions have hung the iOS print engine, and
// fonts are the system's, since it can load no others.
export const styleSheet = new Html(`<style>
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { position: relative; margin: 0; color: ${colors.text}; overflow-wrap: anywhere;
  font: 11px/15px -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none; }
b { font-weight: 600; }
p { margin: 6px 0; }
h1 { margin: 0; font-size: 28px; line-height: 34px; }
h2 { margin: 0 0 8px; padding: 20px 0 5px; border-bottom: 2px solid ${brand.navy};
  color: ${brand.navy}; font-size: 13px; letter-spacing: 1px; text-transform: uppercase; }
h3 { margin: 0; padding: 12px 0 2px; color: ${brand.navy}; font-size: 11px; }
.whole, .row { break-inside: avoid; page-break-inside: avoid; }
.detail, .as-of { color: ${colors.muted}; font-size: 10px; line-height: 13px; }
.label, .head { color: ${colors.muted}; font-size: 9px; line-height: 12px; text-transform: uppercase; }
.ends, .top { display: flex; justify-content: space-between; }

header { padding: 22px 24px 20px; border-radius: 8px; background: ${brand.navy}; color: ${brand.onNavy}; }
header .label { color: ${brand.mutedOnNavy}; }
.rank { color: ${brand.brass}; font-size: 17px; line-height: 24px; font-weight: 600; }
.brand { flex: none; margin-left: 16px; color: ${brand.brass}; fill: ${brand.brass};
  font-size: 10px; line-height: 10px; font-weight: 600; text-align: center; }
.facts { display: flex; flex-wrap: wrap; margin-top: 14px; padding-top: 2px; border-top: 1px solid ${brand.brass}; }
.fact { width: 33%; padding: 10px 12px 0 0; font-size: 12px; line-height: 17px; }
.as-of { margin-top: 6px; text-align: right; }
.nothing { margin-top: 48px; color: ${colors.muted}; font-size: 13px; text-align: center; }

.figures { display: flex; justify-content: space-between; padding: 12px 16px; border-radius: 8px; background: ${colors.background}; }
.figure .value { color: ${brand.navy}; font-size: 19px; line-height: 25px; font-weight: 700; }
.column { width: 48%; }
.share { padding-top: 5px; }
.share b { flex: none; margin-left: 8px; }
.track { margin-top: 2px; border-radius: 2px; background: ${colors.divider}; }
.track div { height: 4px; border-radius: 2px; background: ${brand.navy}; }

.row { display: flex; border-bottom: 1px solid ${colors.divider}; }
.row > div { padding: 4px 6px; }
.head { align-items: flex-end; }
.category { padding: 4px 6px; background: ${colors.background}; }
.amounts .row > div + div { text-align: right; }
.status { display: inline-block; padding: 1px 7px; border-radius: 8px; font-size: 10px; font-weight: 600; }
${statusRules}

.lane { display: flex; align-items: center; }
.lane .name { width: 34%; padding: 0 6px; overflow: hidden; line-height: 13px; white-space: nowrap; text-overflow: ellipsis; }
.lane svg { display: block; width: 66%; }
.lane text { fill: ${colors.muted}; font-size: 9px; }
.grid { fill: ${colors.divider}; }
.bar { fill: ${brand.navy}; }

.copy { padding-top: 6px; }
.copy img { display: block; max-width: 100%; max-height: 820px; margin: 0 auto; border: 1px solid ${colors.divider}; }
.watermark { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
</style>`);

/** Tiled over the whole body, so that it shows on every page. */
export const watermark = (word: string): Html => {
  const tile = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="340"
    height="250">
    <text
      x="170"
      y="135"
      transform="rotate(-28 170 125)"
      text-anchor="middle"
      font-family="sans-serif"
      font-size="36"
      font-weight="bold"
      fill="${colors.outline}"
      opacity="0.2">
      ${word}
    </text>
  </svg>`;
  const image = `url("data:image/svg+xml;charset=utf-8,${encodeURIComponent(
    tile.markup,
  )}")`;
  return html`<div
    class="watermark"
    title="${word}"
    style="background-image: ${image}"></div>`;
};
