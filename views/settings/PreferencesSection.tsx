import type {FC} from 'react';
import {RowCard} from '../../components/Card';
import {LanguageRow} from '../../components/LanguageRow';
import {common} from '../../components/messages';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {YearStartRow} from '../../components/YearStartRow';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {messages} from './messages';

export const PreferencesSection: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const profile = useSelect(selectProfile);
  const days = profile.defaultReminderDays.join(', ');
  return (
    <Section title={t(messages.preferences)}>
      <RowCard>
        <LanguageRow
          title={t(common.language)}
          selected={profile.language}
          onPick={language => dispatch(changeProfile({language}))}
        />
        <ButtonRow
          icon="bell"
          title={t(messages.defaultReminders)}
          detail={
            days ? t(messages.reminderDays, {days}) : t(messages.noReminders)
          }
          onPress={() => navigation.push({screen: 'DefaultReminders'})}
        />
        <YearStartRow />
      </RowCard>
    </Section>
  );
};
