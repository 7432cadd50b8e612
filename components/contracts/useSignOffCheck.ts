import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {selectForgottenSignOff} from '../../store/seaTime';
import {messages} from './messages';

const QUESTION = {
  title: messages.signOffTitle,
  message: messages.signOffMessage,
  confirm: messages.stillOnBoard,
  dismiss: messages.enterSignOff,
  destructive: false,
};

/** Goes before figures leave the app: sends them, or opens the contract whose sign-off was forgotten. */
export const useSignOffCheck = (): ((
  send: () => unknown,
) => Promise<unknown>) => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const contract = useSelect(selectForgottenSignOff);
  return async send =>
    !contract || (await dispatch(askToConfirm(QUESTION)))
      ? send()
      : navigation.present({screen: 'ContractForm', contractId: contract.id});
};
