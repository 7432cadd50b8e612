import type {FC} from 'react';
import {useLocale} from '../helpers/locale';
import {useSelect, useStoreDispatch} from '../helpers/store';
import {YEAR_STARTS} from '../logbook/records/preferences';
import {selectProfile} from '../store/logbook';
import {changeProfile} from '../store/profile';
import {messages} from './messages';
import {PickerRow} from './PickerRow';

const ANY_YEAR = 2000;

export const YearStartRow: FC = () => {
  const {t, date} = useLocale();
  const dispatch = useStoreDispatch();
  return (
    <PickerRow
      icon="bank"
      title={t(messages.yearStart)}
      values={YEAR_STARTS}
      labelOf={start =>
        date(`${ANY_YEAR}-${start}`, {day: 'numeric', month: 'long'})
      }
      selected={useSelect(selectProfile).yearStart}
      onPick={yearStart => dispatch(changeProfile({yearStart}))}
    />
  );
};
