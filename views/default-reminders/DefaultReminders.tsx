import type {FC} from 'react';
import {ReminderRules} from '../../components/reminders/ReminderRules';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useTopBar} from '../../helpers/useTopBar';
import {selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {messages} from './messages';

export const DefaultReminders: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  useTopBar({title: t(messages.title)});
  return (
    <ScrollScreen>
      <Section note={t(messages.note)}>
        <ReminderRules
          limit="defaultRules"
          daysBefore={useSelect(selectProfile).defaultReminderDays}
          onChange={defaultReminderDays =>
            dispatch(changeProfile({defaultReminderDays}))
          }
        />
      </Section>
    </ScrollScreen>
  );
};
