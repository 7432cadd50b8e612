import {type FC, useState} from 'react';
import {MissingFiles} from '../../components/attachments/MissingFiles';
import {Banner} from '../../components/Banner';
import {RowCard} from '../../components/Card';
import {Loading} from '../../components/Loading';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {exportBackup} from '../../store/backup/exportBackup';
import {selectDevice} from '../../store/device';
import {messages} from './messages';

type Export =
  | {step: 'idle' | 'failed'}
  | {step: 'writing'; share: number}
  | {step: 'saved'; missingScans: number};

export const BackupSection: FC = () => {
  const {t, date} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const {lastBackupDay} = useSelect(selectDevice);
  const [state, setState] = useState<Export>({step: 'idle'});

  const runExport = async (): Promise<void> => {
    const showProgress = (share: number): void =>
      setState({step: 'writing', share});
    showProgress(0);
    try {
      const exported = await dispatch(exportBackup(showProgress));
      setState(exported ? {step: 'saved', ...exported} : {step: 'idle'});
    } catch {
      setState({step: 'failed'});
    }
  };

  return (
    <Section title={t(messages.backup)} note={t(messages.backupNote)}>
      <RowCard>
        <ButtonRow
          icon="export"
          title={t(messages.export)}
          detail={
            lastBackupDay
              ? t(messages.lastBackup, {date: date(lastBackupDay)})
              : t(messages.noBackup)
          }
          onPress={runExport}
        />
        {state.step === 'writing' && (
          <Loading label={t(messages.exporting)} share={state.share} />
        )}
        <ButtonRow
          icon="import"
          title={t(messages.import)}
          onPress={() => navigation.present({screen: 'Restore'})}
        />
      </RowCard>
      {state.step === 'saved' && (
        <Banner announced kind="success" title={t(messages.exported)} />
      )}
      {state.step === 'saved' && <MissingFiles count={state.missingScans} />}
      {state.step === 'failed' && (
        <Banner
          kind="error"
          title={t(messages.exportFailedTitle)}
          text={t(messages.exportFailed)}
        />
      )}
    </Section>
  );
};
