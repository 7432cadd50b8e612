import {v4 as uuid} from 'uuid';
import type {
  AttachmentChanges,
  DraftAttachment,
} from '../logbook/attachments/edits';
import {inOrder} from '../logbook/days';
import type {Contract} from '../logbook/records/contract';
import type {Logbook} from '../logbook/records/logbook';
import {editsOnLatest} from '../logbook/records/stamps';
import type {ContractFields} from '../logbook/sea-time/contracts';
import {newContracts} from '../logbook/spreadsheet/newContracts';
import {saveWithAttachments} from './attachments/save';
import {messages} from './dialogs/messages';
import {applyEdits} from './edits';
import {UserError} from './errors';
import {selectContracts, selectLogbook} from './logbook';
import type {Thunk} from './types';

const newContract = (fields: ContractFields, now: Date): Contract => ({
  ...fields,
  id: uuid(),
  updatedAt: now.toISOString(),
  deleted: false,
});

export const addContract =
  (fields: ContractFields, drafts: DraftAttachment[]): Thunk =>
  (dispatch, _getState, {clock}) => {
    const contract = newContract(fields, clock.now());
    return dispatch(
      saveWithAttachments(
        {contractId: contract.id},
        {drafts, removedAttachmentIds: []},
        () => ({contracts: [contract]}),
      ),
    );
  };

/** Adds, in one write, those that are not here yet. */
export const importContracts =
  (read: ContractFields[]): Thunk<void> =>
  (dispatch, getState, {clock}) => {
    const added = newContracts(read, selectContracts(getState()));
    dispatch(
      applyEdits({
        contracts: added.map(fields => newContract(fields, clock.now())),
      }),
    );
  };

const hasDatesInOrder = ({signOn, signOff, plannedEnd}: Contract): boolean =>
  inOrder(signOn, signOff) && inOrder(signOn, plannedEnd);

const contractEdits =
  (shown: Contract, changes: Partial<Contract>): Thunk<Partial<Logbook>> =>
  (_dispatch, getState, {clock}) => {
    const contracts = editsOnLatest<Contract>(
      shown,
      changes,
      selectLogbook(getState()).contracts,
      clock.now(),
    );
    if (hasDatesInOrder(shown) && !contracts.every(hasDatesInOrder)) {
      throw new UserError(messages.datesChanged);
    }
    return {contracts};
  };

/** Writes only the changed fields, onto the latest copy of the contract. */
export const editContract =
  (
    shown: Contract,
    changes: Partial<ContractFields>,
    attachments: AttachmentChanges,
  ): Thunk =>
  dispatch =>
    dispatch(
      saveWithAttachments({contractId: shown.id}, attachments, () =>
        dispatch(contractEdits(shown, changes)),
      ),
    );

export const deleteContract =
  (contract: Contract): Thunk<void> =>
  dispatch =>
    dispatch(applyEdits(dispatch(contractEdits(contract, {deleted: true}))));
