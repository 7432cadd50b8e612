import {lightFormat} from 'date-fns/lightFormat';
import type {FC} from 'react';
import {RowCard} from '../../components/Card';
import {common} from '../../components/messages';
import {SwitchRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useProGate} from '../../helpers/usePro';
import type {Message} from '../../i18n/locale';
import {dayOf} from '../../logbook/days';
import {selectDevice, syncToggled} from '../../store/device';
import {selectIsPro} from '../../store/selectors';
import {selectIsSyncPending} from '../../store/sync/selectors';
import {selectSyncStatus, type SyncStatusError} from '../../store/sync/slice';
import {messages} from './messages';

const ERRORS: Record<SyncStatusError, Message> = {
  signedOut: messages.signedOut,
  full: messages.full,
  unreachable: messages.unreachable,
  newerVersion: common.updateThisDevice,
  damaged: messages.damaged,
  deviceFull: messages.deviceFull,
  unexpected: messages.unexpected,
};

export const SyncSetting: FC = () => {
  const {t, date} = useLocale();
  const dispatch = useStoreDispatch();
  const {syncEnabled, syncStopped} = useSelect(selectDevice);
  const isPro = useSelect(selectIsPro);
  const isPending = useSelect(selectIsSyncPending);
  const {error, lastSyncAt} = useSelect(selectSyncStatus);
  // Turning it off is open to all.
  const needPro = useProGate('sync', syncEnabled);

  const describeState = (): string => {
    if (!syncEnabled) {
      return t(isPro ? messages.syncOff : messages.syncNeedsPro);
    }
    if (!isPro) {
      return t(common.syncPaused);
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

  const note = syncStopped
    ? common.syncStopped
    : isPending && error && ERRORS[error];
  return (
    <Section note={note ? t(note) : undefined}>
      <RowCard>
        <SwitchRow
          icon="cloud-sync"
          title={t(messages.sync)}
          detail={describeState()}
          value={syncEnabled}
          onChange={isOn => needPro(() => dispatch(syncToggled(isOn)))}
        />
      </RowCard>
    </Section>
  );
};
