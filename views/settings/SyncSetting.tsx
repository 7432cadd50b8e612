import {lightFormat} from 'date-fns/lightFormat';
import type {FC} from 'react';
import {RowCard} from '../../components/Card';
import {common} from '../../components/messages';
import {SwitchRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {Message} from '../../i18n/locale';
import {dayOf} from '../../logbook/days';
import {
  selectIsPro,
  selectIsSyncing,
  selectIsSyncPending,
} from '../../store/selectors';
import {selectSyncStatus, type SyncHoldUp} from '../../store/sync/slice';
import {setSyncEnabled} from '../../store/sync/sync';
import {messages} from './messages';

const REASONS: Record<SyncHoldUp, Message> = {
  signedOut: messages.signedOut,
  full: messages.full,
  unreachable: messages.unreachable,
  deviceFull: messages.deviceFull,
};

export const SyncSetting: FC = () => {
  const {t, date} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const isPro = useSelect(selectIsPro);
  const isSyncing = useSelect(selectIsSyncing);
  const isPending = useSelect(selectIsSyncPending);
  const {holdUp, lastSyncAt} = useSelect(selectSyncStatus);

  const describeState = (): string => {
    if (!isSyncing) {
      return t(isPro ? messages.syncOff : messages.syncNeedsPro);
    }
    if (isPending || !lastSyncAt) {
      return t(common.syncPending);
    }
    const moment = new Date(lastSyncAt);
    return t(messages.syncedAt, {
      date: date(dayOf(moment)),
      time: lightFormat(moment, 'HH:mm'),
    });
  };

  const change = (enabled: boolean): unknown =>
    isPro
      ? dispatch(setSyncEnabled(enabled))
      : navigation.present({screen: 'Pro'});

  return (
    <Section note={isSyncing && holdUp ? t(REASONS[holdUp]) : undefined}>
      <RowCard>
        <SwitchRow
          icon="cloud-sync"
          title={t(messages.sync)}
          detail={describeState()}
          value={isSyncing}
          onChange={change}
        />
      </RowCard>
    </Section>
  );
};
