import {type FC, useState} from 'react';
import {displayName} from '../../app.json';
import {BrandCard} from '../../components/BrandCard';
import {Card, RowCard} from '../../components/Card';
import {Form} from '../../components/forms/Form';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {LanguageRow} from '../../components/LanguageRow';
import {common} from '../../components/messages';
import {PersonFields, personRules} from '../../components/person/PersonFields';
import {ButtonRow, SwitchRow} from '../../components/Row';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {languagePreviewed} from '../../store/logbook';
import {finishOnboarding} from '../../store/profile';
import {askForNotifications} from '../../store/reminders/reminders';
import {messages} from './messages';

const EMPTY_VALUES = {fullName: '', nationality: '', rank: ''};

export const Onboarding: FC = () => {
  const {t, language} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const [wantsReminders, setWantsReminders] = useState(true);
  useTopBar({title: displayName});

  const finish = async (person: typeof EMPTY_VALUES): Promise<void> => {
    dispatch(finishOnboarding(person));
    if (wantsReminders) {
      await dispatch(askForNotifications());
    }
  };

  return (
    <Form initialValues={EMPTY_VALUES} rules={personRules} onSubmit={finish}>
      <ScrollScreen footer={<SubmitButton label={t(messages.start)} />}>
        <BrandCard title={t(messages.welcome)} text={t(messages.promise)} />
        <RowCard>
          <LanguageRow
            title={t(common.language)}
            selected={language}
            onPick={picked => dispatch(languagePreviewed(picked))}
          />
          <SwitchRow
            icon="bell"
            title={t(messages.reminders)}
            value={wantsReminders}
            onChange={setWantsReminders}
          />
          <ButtonRow
            icon="import"
            title={t(common.restoreBackup)}
            onPress={() => navigation.present({screen: 'Restore'})}
          />
        </RowCard>
        <Section title={t(messages.aboutYou)}>
          <Card>
            <PersonFields />
          </Card>
        </Section>
      </ScrollScreen>
    </Form>
  );
};
