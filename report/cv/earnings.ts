import type {Locale} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {earningsByCurrency} from '../../logbook/sea-time/earnings';
import {row, table} from './blocks';
import type {Career} from './career';
import {type Html, html} from './html';
import {messages} from './messages';

const WIDTHS = [25, 25, 25, 25];

export const earningsTable = (
  {contracts, today}: Career,
  {t, money}: Locale,
): Html[] => {
  const rows = earningsByCurrency(contracts, today).map(
    ({currency, earned, paid, unpaid}) =>
      row(WIDTHS, [
        html`<b>${currency}</b>`,
        money(earned, currency),
        money(paid, currency),
        money(unpaid, currency),
      ]),
  );
  if (rows.length === 0) {
    return [];
  }
  const headings = [
    t(messages.currency),
    t(terms.earned),
    t(terms.paid),
    t(terms.unpaid),
  ];
  return [
    html`<div class="amounts">${table(WIDTHS, headings, rows)}</div>
      <p class="detail">${t(terms.earningsFormula)}</p>`,
  ];
};
