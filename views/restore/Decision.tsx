import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {LabelledValue} from '../../components/LabelledValue';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {recordKindNames} from '../../i18n/messages';
import {dayOf} from '../../logbook/days';
import {RECORD_KINDS} from '../../logbook/records/logbook';
import {visibleRecords} from '../../logbook/records/owners';
import type {Stamped} from '../../logbook/records/stamps';
import type {StagedBackup} from '../../store/backup/readBackup';
import type {RestoreMode} from '../../store/backup/restoreBackup';
import {selectDevice} from '../../store/device';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {selectIsOnboarded} from '../../store/selectors';
import {selectSession} from '../../store/session';
import {selectIsSyncPaused} from '../../store/sync/selectors';
import {MergeChoice} from './MergeChoice';
import {messages} from './messages';

interface Props {
  staged: StagedBackup;
  onDecide(mode: RestoreMode, broughtBack?: Stamped[]): Promise<void>;
}

export const Decision: FC<Props> = ({
  staged: {exportedAt, logbook},
  onDecide,
}) => {
  const {t, date, number} = useLocale();
  const dispatch = useStoreDispatch();
  const {syncEnabled} = useSelect(selectDevice);
  const syncedMessage = useSelect(selectIsSyncPaused)
    ? messages.replacePausedMessage
    : messages.replaceSyncedMessage;
  const hasLogbook = useSelect(selectIsOnboarded);
  const isFreshInstall = useSelect(selectSession).loaded && !hasLogbook;
  const records = visibleRecords(logbook);

  const replace = async (): Promise<void> => {
    const question = {
      title: messages.replaceTitle,
      message: syncEnabled ? syncedMessage : messages.replaceMessage,
      confirm: messages.replace,
    };
    if (isFreshInstall || (await dispatch(askToConfirm(question)))) {
      await onDecide('replace');
    }
  };

  return (
    <>
      <Section
        title={t(messages.madeOn, {date: date(dayOf(new Date(exportedAt)))})}>
        <Card>
          <LabelledValue
            label={t(messages.owner)}
            value={logbook.profile.fullName}
          />
          {RECORD_KINDS.map(kind => (
            <LabelledValue
              key={kind}
              label={t(recordKindNames[kind])}
              value={number(records[kind].length)}
            />
          ))}
        </Card>
      </Section>
      {hasLogbook && (
        <MergeChoice
          backup={logbook}
          onMerge={broughtBack => onDecide('merge', broughtBack)}
        />
      )}
      <Section note={t(messages.replaceNote)}>
        <Button
          variant={hasLogbook ? 'destructive' : 'primary'}
          label={t(messages.replace)}
          onPress={replace}
        />
      </Section>
    </>
  );
};
