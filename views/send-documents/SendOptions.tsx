import type {FC} from 'react';
import {RowCard} from '../../components/Card';
import {SwitchRow} from '../../components/Row';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {SEND_MEGABYTES} from '../../store/send/prepareCopies';
import {messages} from './messages';

export const SendOptions: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const {sendWithCv, sendCombined, sendSize} = useSelect(selectProfile);
  return (
    <RowCard>
      <SwitchRow
        title={t(messages.withCv)}
        value={sendWithCv}
        onChange={isOn => dispatch(changeProfile({sendWithCv: isOn}))}
      />
      <SwitchRow
        title={t(messages.combined)}
        detail={t(messages.combinedDetail)}
        value={sendCombined}
        onChange={isOn => dispatch(changeProfile({sendCombined: isOn}))}
      />
      <SwitchRow
        title={t(messages.slowLink)}
        detail={t(messages.slowLinkDetail, SEND_MEGABYTES)}
        value={sendSize === 'slowLink'}
        onChange={isOn =>
          dispatch(changeProfile({sendSize: isOn ? 'slowLink' : 'email'}))
        }
      />
    </RowCard>
  );
};
