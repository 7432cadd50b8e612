import {v4 as uuid} from 'uuid';
import type {Contract} from '../logbook/records/contract';
import {edited, latestCopy} from '../logbook/records/stamps';
import type {ContractFields} from '../logbook/sea-time/contracts';
import {applyEdits} from './edits';
import {selectLogbook} from './logbook';
import type {Thunk} from './types';

export const addContract =
  (fields: ContractFields): Thunk<void> =>
  (dispatch, _getState, {clock}) => {
    const stamp = {
      id: uuid(),
      updatedAt: clock.now().toISOString(),
      deleted: false,
    };
    dispatch(applyEdits({contracts: [{...fields, ...stamp}]}));
  };

export const changeContract =
  (shown: Contract, changes: Partial<Contract>): Thunk<void> =>
  (dispatch, getState, {clock}) => {
    const contract = latestCopy(shown, selectLogbook(getState()).contracts);
    dispatch(applyEdits({contracts: [edited(contract, changes, clock.now())]}));
  };

export const deleteContract = (contract: Contract): Thunk<void> =>
  changeContract(contract, {deleted: true});
