import {type FC, useMemo, useState} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {CheckRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {recordKindNames} from '../../i18n/messages';
import {mergePreview} from '../../logbook/backup/outcome';
import {type Logbook, RECORD_KINDS} from '../../logbook/records/logbook';
import type {Stamped} from '../../logbook/records/stamps';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {selectLogbook} from '../../store/logbook';
import {messages} from './messages';

interface Props {
  backup: Logbook;
  onMerge(broughtBack: Stamped[]): Promise<void>;
}

export const MergeChoice: FC<Props> = ({backup, onMerge}) => {
  const {t, date, number} = useLocale();
  const {clock} = useServices();
  const dispatch = useStoreDispatch();
  const ours = useSelect(selectLogbook);
  const {outcome, deletedHere} = useMemo(
    () => mergePreview(ours, backup, clock.now()),
    [ours, backup, clock],
  );
  const [broughtBack, setBroughtBack] = useState<Stamped[]>([]);

  // A backup carries deletions too, so even Merge can take something away.
  const merge = async (): Promise<void> => {
    const removed = RECORD_KINDS.filter(kind => outcome[kind].removed > 0)
      .map(
        kind => `${t(recordKindNames[kind])}: ${number(outcome[kind].removed)}`,
      )
      .join('\n');
    const question = {
      title: messages.mergeTitle,
      message: messages.mergeMessage,
      values: {removed},
      confirm: messages.merge,
    };
    if (!removed || (await dispatch(askToConfirm(question)))) {
      await onMerge(broughtBack);
    }
  };

  return (
    <>
      {deletedHere.length > 0 && (
        <Section
          title={t(messages.deletedHere)}
          note={t(messages.deletedHereNote)}>
          <RowCard>
            {deletedHere.map(record => (
              <CheckRow
                key={record.id}
                title={'title' in record ? record.title : record.vesselName}
                detail={'title' in record ? record.number : date(record.signOn)}
                checked={broughtBack.includes(record)}
                onChange={isOn =>
                  setBroughtBack(
                    isOn
                      ? [...broughtBack, record]
                      : broughtBack.filter(other => other !== record),
                  )
                }
              />
            ))}
          </RowCard>
        </Section>
      )}
      <Section note={t(messages.mergeNote)}>
        {outcome.profileChanges > 0 && (
          <Banner
            kind="info"
            text={t(messages.profileWillChange, {
              count: outcome.profileChanges,
            })}
          />
        )}
        <Button label={t(messages.merge)} onPress={merge} />
      </Section>
    </>
  );
};
