import {statementRows} from '../logbook/sea-time/statement';
import {yearName, yearPeriod} from '../logbook/sea-time/years';
import {statementCsv, statementName} from '../report/statement/statementCsv';
import {makeSharePath} from './folders';
import {selectContracts, selectLocale, selectProfile} from './logbook';
import {selectToday} from './session';
import type {Thunk} from './types';

export const shareStatement =
  (year: number): Thunk =>
  async (_dispatch, getState, {files, sharer}) => {
    const state = getState();
    const locale = selectLocale(state);
    const {yearStart} = selectProfile(state);
    const rows = statementRows(
      selectContracts(state),
      yearPeriod(year, yearStart),
      selectToday(state),
    );
    const path = await makeSharePath(
      files,
      statementName(yearName(year, yearStart), locale),
      'csv',
    );
    await files.writeText(path, statementCsv(rows, locale));
    await sharer.share(path, 'text/csv');
  };
