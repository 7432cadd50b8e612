import {STATUSES} from '../../logbook/documents/status';
import {brand, lightColors as colors, STATUS_TONES} from '../../theme/colors';
import {Html} from './html';
import {
  CHIP,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  PHOTO,
  ROW_PADDINGS,
  TEXT_STYLES,
} from './sizes';

const textRules = Object.entries(TEXT_STYLES).map(
  ([style, {size, height, bold}]) =>
    `.${style} { height: ${height}px; line-height: ${height}px; font-size: ${size}px;
      font-weight: ${bold ? 600 : 400}; }`,
);

const rowRules = Object.entries(ROW_PADDINGS).map(
  ([kind, [above]]) => `.${kind} { padding-top: ${above}px; }`,
);

const statusRules = STATUSES.map(status => {
  const {text, background} = colors.tones[STATUS_TONES[status]];
  return `.${status} { color: ${text}; background: ${background}; }`;
});

// Margins are whole pixels, since fractions have hung the iOS print engine, and
// fonts are the system's, since it can load no others.
export const styleSheet = new Html(`<style>
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.page { position: relative; width: ${PAGE_WIDTH}px; height: ${PAGE_HEIGHT}px; color: ${
  colors.text
};
  font: 10px/12px -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums; white-space: nowrap; -webkit-text-size-adjust: none; }
.page + .page { break-before: page; page-break-before: always; }
.row { display: flex; }
.row > div { flex: none; }
.right { text-align: right; }
${[...textRules, ...rowRules, ...statusRules].join('\n')}

.header { border-radius: 8px; background: ${brand.navy}; color: ${
  brand.onNavy
}; }
.header .detail { color: ${brand.mutedOnNavy}; }
.photo { display: block; width: ${PHOTO.width}px; height: ${
  PHOTO.height
}px; border-radius: 4px; object-fit: cover; }
.rank, .brand { color: ${brand.brass}; fill: ${brand.brass}; font-weight: 600; }
.brand { text-align: center; }
.brand svg { display: block; margin: 0 auto; }
.footer { position: absolute; bottom: 0; left: 0; }

.detail, .label { color: ${colors.muted}; }
.title, .figure { color: ${brand.navy}; }
.heading { border-bottom: 2px solid ${brand.navy}; }
.figures, .totals { background: ${colors.background}; }
.columns { border-bottom: 1px solid ${colors.outline}; }
.entry, .figures { border-bottom: 1px solid ${colors.divider}; }
.status { width: max-content; height: ${CHIP.height}px; padding: 0 ${
  CHIP.padding
}px; border-radius: 8px;
  line-height: ${CHIP.height}px; font-weight: 600; }
.ongoing { color: ${brand.onNavy}; background: ${brand.navy}; }
.planned { color: ${colors.action}; background: ${colors.actionTint}; }
.bar { position: relative; top: 4px; height: 6px; border-radius: 2px; background: ${
  brand.navy
}; }

.swatch { position: relative; top: 2px; width: 10px; height: 10px; border-radius: 2px; }
.strip { display: block; overflow: visible; fill: ${colors.muted}; }
.grid { stroke: ${colors.divider}; }
.watermark { position: absolute; top: 0; left: 0; fill: ${
  colors.outline
}; fill-opacity: 0.2;
  font-size: 36px; font-weight: 700; text-anchor: middle; }
</style>`);
