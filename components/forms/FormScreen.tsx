import {useFormikContext} from 'formik';
import type {FC, PropsWithChildren, ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import type {Message} from '../../i18n/locale';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {common} from '../messages';
import {ScrollScreen} from '../Screen';
import {messages} from './messages';

interface Props extends PropsWithChildren {
  title: Message;
  submitLabel?: Message;
  /** The form opened with something unsaved in it, such as a scan. */
  startsChanged?: boolean;
  header?: ReactNode;
}

export const DISCARD = {
  title: messages.discardTitle,
  message: messages.discardMessage,
  confirm: messages.discard,
  dismiss: messages.keepEditing,
};

/** Goes inside a Form, and puts Cancel and Save in the top bar. */
export const FormScreen: FC<Props> = ({
  title,
  submitLabel = common.save,
  startsChanged,
  header,
  children,
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const {dirty, submitForm} = useFormikContext();

  const cancel = async (): Promise<void> => {
    const isChanged = dirty || startsChanged;
    if (!isChanged || (await dispatch(askToConfirm(DISCARD)))) {
      await navigation.close();
    }
  };

  const submit = (): Promise<void> => {
    Keyboard.dismiss();
    return submitForm();
  };

  useTopBar({
    title: t(title),
    left: {label: t(common.cancel), onPress: cancel},
    right: {label: t(submitLabel), onPress: submit},
  });

  return <ScrollScreen header={header}>{children}</ScrollScreen>;
};
