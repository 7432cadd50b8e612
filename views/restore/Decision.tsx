import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {LabelledValue} from '../../components/LabelledValue';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {countedRecords, mergeRemoves} from '../../logbook/backup/outcome';
import {dayOf} from '../../logbook/days';
import type {StagedBackup} from '../../store/backup/readBackup';
import type {RestoreMode} from '../../store/backup/restoreBackup';
import {selectDevice} from '../../store/device';
import {confirmDestructive} from '../../store/dialogs/dialogs';
import {selectLogbook} from '../../store/logbook';
import {selectIsOnboarded} from '../../store/selectors';
import {selectSession} from '../../store/session';
import {messages} from './messages';

interface Props {
  staged: StagedBackup;
  onDecide(mode: RestoreMode): Promise<void>;
}

export const Decision: FC<Props> = ({
  staged: {exportedAt, logbook},
  onDecide,
}) => {
  const {t, date, number} = useLocale();
  const dispatch = useStoreDispatch();
  const {syncEnabled} = useSelect(selectDevice);
  const ours = useSelect(selectLogbook);
  const hasLogbook = useSelect(selectIsOnboarded);
  const isFreshInstall = useSelect(selectSession).loaded && !hasLogbook;
  const {documents, contracts, scans} = countedRecords(logbook);

  const merge = async (): Promise<void> => {
    const question = {
      title: messages.mergeTitle,
      message: messages.mergeMessage,
      confirm: messages.merge,
    };
    if (
      !mergeRemoves(ours, logbook) ||
      (await dispatch(confirmDestructive(question)))
    ) {
      await onDecide('merge');
    }
  };

  const replace = async (): Promise<void> => {
    const question = {
      title: messages.replaceTitle,
      message: syncEnabled
        ? messages.replaceSyncedMessage
        : messages.replaceMessage,
      confirm: messages.replace,
    };
    if (isFreshInstall || (await dispatch(confirmDestructive(question)))) {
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
          <LabelledValue
            label={t(messages.documents)}
            value={number(documents.length)}
          />
          <LabelledValue
            label={t(messages.contracts)}
            value={number(contracts.length)}
          />
          <LabelledValue
            label={t(messages.scans)}
            value={number(scans.length)}
          />
        </Card>
      </Section>
      {hasLogbook && (
        <Section note={t(messages.mergeNote)}>
          <Button label={t(messages.merge)} onPress={merge} />
        </Section>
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
