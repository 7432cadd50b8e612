import type {Locale} from '../../i18n/locale';
import {sectionNames, terms} from '../../i18n/messages';
import {
  type Earnings,
  earningsByCurrency,
} from '../../logbook/sea-time/earnings';
import {cell, row} from './blocks';
import type {Career} from './career';
import {messages} from './messages';
import type {Section} from './pages';
import {PAGE_WIDTH} from './sizes';
import {type Column, table} from './table';

const COLUMN_WIDTH = PAGE_WIDTH / 4;

export const earningsTable = (
  {contracts, today}: Career,
  {t, money}: Locale,
): Section => {
  const totals = earningsByCurrency(contracts, today);
  if (totals.length === 0) {
    return {rows: []};
  }
  const amounts = (field: 'earned' | 'paid' | 'unpaid'): Column<Earnings> => ({
    headings: [t(terms[field])],
    width: COLUMN_WIDTH,
    align: 'right',
    partsOf: total => [['body', money(total[field], total.currency)]],
  });
  const currencies: Column<Earnings> = {
    headings: [t(messages.currency)],
    width: COLUMN_WIDTH,
    partsOf: ({currency}) => [['strong', currency]],
  };
  const section = table(
    t(sectionNames.earnings),
    [currencies, amounts('earned'), amounts('paid'), amounts('unpaid')],
    totals,
  );
  const note = row('spaced', [
    cell(PAGE_WIDTH, [['detail', t(terms.earningsFormula)]]),
  ]);
  return {...section, rows: [...section.rows, ...note]};
};
