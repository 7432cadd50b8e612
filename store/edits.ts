import * as v from 'valibot';
import {changesSchema, type Logbook} from '../logbook/records/logbook';
import {mergeLogbooks} from '../logbook/records/merge';
import {duePurges} from '../logbook/records/purge';
import {withinSizeLimit} from '../logbook/records/size';
import {recordsSaved} from './events';
import {logbookReplaced, selectLogbook} from './logbook';
import {selectToday} from './session';
import type {Reconciler, Thunk} from './types';

/** Throws a LogbookFullError, and changes nothing, if the result would not fit. */
export const mergeChecked =
  (changes: Partial<Logbook>): Thunk<void> =>
  (dispatch, getState) => {
    const logbook = selectLogbook(getState());
    const merged = withinSizeLimit(mergeLogbooks(logbook, changes), logbook);
    if (merged !== logbook) {
      dispatch(logbookReplaced(merged));
    }
  };

/** Passes the schema that the next launch will read the records with. */
export const applyEdits =
  (changes: Partial<Logbook>): Thunk<void> =>
  dispatch => {
    const checked = v.parse(changesSchema, changes);
    dispatch(mergeChecked(checked));
    dispatch(recordsSaved(checked));
  };

export const purgeReconciler: Reconciler = {
  watches: state => [selectToday(state)],
  run: (dispatch, getState, {clock}) =>
    dispatch(mergeChecked(duePurges(selectLogbook(getState()), clock.now()))),
};
