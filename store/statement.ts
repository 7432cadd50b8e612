import {statementFor} from '../logbook/sea-time/statement';
import {yearName, yearPeriod} from '../logbook/sea-time/years';
import {statementCsv, statementName} from '../report/statement/statementCsv';
import {makeSharePath} from './folders';
import {selectContracts, selectLocale, selectProfile} from './logbook';
import {selectToday} from './session';
import {shareFiles} from './share';
import type {Thunk} from './types';

export const shareStatement =
  (year: number): Thunk =>
  async (dispatch, getState, {files}) => {
    const state = getState();
    const locale = selectLocale(state);
    const {yearStart} = selectProfile(state);
    const statement = statementFor(
      selectContracts(state),
      yearPeriod(year, yearStart),
      selectToday(state),
    );
    const path = await makeSharePath(
      files,
      statementName(yearName(year, yearStart), locale),
      'csv',
    );
    await files.writeText(path, statementCsv(statement, locale));
    await dispatch(shareFiles([path], 'text/csv'));
  };
