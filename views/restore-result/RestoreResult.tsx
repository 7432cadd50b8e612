import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {LabelledValue} from '../../components/LabelledValue';
import {common} from '../../components/messages';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {recordKindNames} from '../../i18n/messages';
import {RECORD_KINDS} from '../../logbook/records/logbook';
import type {ScreenParams} from '../../services/navigator';
import {requestCalendarAccess} from '../../store/calendar/calendars';
import {selectSession} from '../../store/session';
import {messages} from './messages';

export const RestoreResult: FC<ScreenParams['RestoreResult']> = ({
  outcome,
  usesCalendar,
}) => {
  const {t, number} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const {calendarPermission} = useSelect(selectSession);
  const hasSkipped = RECORD_KINDS.some(kind => outcome[kind].skipped > 0);
  const needsCalendar = usesCalendar && calendarPermission === 'undecided';

  // The events of an earlier installation can be taken up only with access.
  const close = async (): Promise<void> => {
    if (needsCalendar) {
      await dispatch(requestCalendarAccess());
    }
    await navigation.close();
  };
  useTopBar({
    title: t(messages.title),
    left: {label: t(common.close), onPress: close},
  });

  const unlessZero = (count: number): string | undefined =>
    count > 0 ? number(count) : undefined;

  return (
    <ScrollScreen
      footer={<Button grow label={t(messages.done)} onPress={close} />}>
      <Section>
        <Banner
          announced
          kind="success"
          title={t(messages.restored)}
          text={hasSkipped ? t(messages.skippedNote) : undefined}
        />
        {needsCalendar && <Banner kind="info" text={t(messages.calendar)} />}
      </Section>
      {RECORD_KINDS.map(kind => (
        <Section key={kind} title={t(recordKindNames[kind])}>
          <Card>
            <LabelledValue
              label={t(messages.added)}
              value={number(outcome[kind].added)}
            />
            <LabelledValue
              label={t(messages.updated)}
              value={unlessZero(outcome[kind].updated)}
            />
            <LabelledValue
              label={t(messages.skipped)}
              value={unlessZero(outcome[kind].skipped)}
            />
            <LabelledValue
              label={t(messages.removed)}
              value={unlessZero(outcome[kind].removed)}
            />
          </Card>
        </Section>
      ))}
      {outcome.profileChanges > 0 && (
        <Section title={t(recordKindNames.profile)}>
          <Card>
            <LabelledValue
              label={t(messages.updated)}
              value={number(outcome.profileChanges)}
            />
          </Card>
        </Section>
      )}
    </ScrollScreen>
  );
};
