import type {FC} from 'react';
import {RowCard} from '../../components/Card';
import {Loading} from '../../components/Loading';
import {common} from '../../components/messages';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useBackupExport} from '../../components/useBackupExport';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {dayOf} from '../../logbook/days';
import {selectDevice} from '../../store/device';
import {messages} from './messages';

export const BackupSection: FC = () => {
  const {t, date} = useLocale();

  const navigation = useNavigation();
  const {lastBackupAt} = useSelect(selectDevice);
  const backup = useBackupExport();

  return (
    <Section title={t(messages.backup)} note={t(messages.backupNote)}>
      <RowCard>
        <ButtonRow
          icon="export"
          title={t(messages.export)}
          detail={
            lastBackupAt
              ? t(messages.lastBackup, {
                  date: date(dayOf(new Date(lastBackupAt))),
                })
              : t(messages.noBackup)
          }
          navigates={false}
          onPress={backup.start}
        />
        {backup.share !== undefined && (
          <Loading label={t(common.exporting)} share={backup.share} />
        )}
        <ButtonRow
          icon="import"
          title={t(messages.import)}
          onPress={() => navigation.present({screen: 'Restore'})}
        />
      </RowCard>
    </Section>
  );
};
