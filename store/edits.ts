import * as v from 'valibot';
import {type Logbook, logbookSchema} from '../logbook/records/logbook';
import {mergeLogbooks} from '../logbook/records/merge';
import {duePurges} from '../logbook/records/purge';
import {assertFits} from '../logbook/records/size';
import {logbookReplaced, selectLogbook} from './logbook';
import {selectToday} from './session';
import type {Reconciler, Thunk} from './types';

const changesSchema = v.partial(logbookSchema);

/** Throws a LogbookFullError, and changes nothing, if the result would not fit. */
export const mergeChecked =
  (changes: Partial<Logbook>): Thunk<void> =>
  (dispatch, getState) => {
    const logbook = selectLogbook(getState());
    const merged = mergeLogbooks(logbook, changes);
    if (merged !== logbook) {
      assertFits(merged);
      dispatch(logbookReplaced(merged));
    }
  };

/** Passes the schema that the next launch will read the records with. */
export const applyEdits = (changes: Partial<Logbook>): Thunk<void> =>
  mergeChecked(v.parse(changesSchema, changes));

export const purgeReconciler: Reconciler = {
  watches: state => [selectToday(state)],
  run: (dispatch, getState, {clock}) =>
    dispatch(mergeChecked(duePurges(selectLogbook(getState()), clock.now()))),
};
