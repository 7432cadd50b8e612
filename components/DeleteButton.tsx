import type {FC} from 'react';
import {useLocale} from '../helpers/locale';
import {useStoreDispatch} from '../helpers/store';
import {useNavigation} from '../helpers/useNavigation';
import type {Message} from '../i18n/locale';
import {askToConfirm} from '../store/dialogs/dialogs';
import {Button} from './Button';
import {common} from './messages';

interface Props {
  title: Message;
  message: Message;
  onDelete(): unknown;
}

/** Asks with the title and message, then deletes and closes the screen. */
export const DeleteButton: FC<Props> = ({title, message, onDelete}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();

  const askAndDelete = async (): Promise<void> => {
    if (
      await dispatch(askToConfirm({title, message, confirm: common.delete}))
    ) {
      await onDelete();
      await navigation.close();
    }
  };

  return (
    <Button
      variant="destructive"
      label={t(common.delete)}
      onPress={askAndDelete}
    />
  );
};
