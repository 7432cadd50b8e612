import type {FC} from 'react';
import {AfterFirstPaint} from '../../components/AfterFirstPaint';
import {RowCard} from '../../components/Card';
import {common} from '../../components/messages';
import {ButtonRow} from '../../components/Row';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {dotted} from '../../i18n/lists';
import {proStateNames} from '../../i18n/messages';
import {version} from '../../package.json';
import {selectProfile} from '../../store/logbook';
import {selectProState} from '../../store/selectors';
import {BackupSection} from './BackupSection';
import {CalendarSetting} from './CalendarSetting';
import {LockSetting} from './LockSetting';
import {messages} from './messages';
import {PreferencesSection} from './PreferencesSection';
import {SyncSetting} from './SyncSetting';

export const Settings: FC = () => {
  const {t} = useLocale();
  const {syncStore} = useServices();
  const navigation = useNavigation();
  const {fullName, rank} = useSelect(selectProfile);
  const proState = useSelect(selectProState);
  useTopBar({title: t(messages.title)});

  return (
    <ScrollScreen>
      <RowCard>
        <ButtonRow
          icon="user"
          title={t(messages.profile)}
          detail={dotted(fullName, rank)}
          onPress={() => navigation.present({screen: 'Profile'})}
        />
        <ButtonRow
          icon="crown"
          title={t(messages.pro)}
          detail={t(proStateNames[proState])}
          onPress={() => navigation.present({screen: 'Pro'})}
        />
      </RowCard>
      <PreferencesSection />
      <Section title={t(messages.thisDevice)}>
        <LockSetting />
        <CalendarSetting />
        {syncStore && <SyncSetting />}
      </Section>
      <AfterFirstPaint>
        <BackupSection />
        <Section note={t(messages.version, {version})}>
          <RowCard>
            <ButtonRow
              icon="safety"
              title={t(common.privacyPolicy)}
              onPress={() => navigation.push({screen: 'Privacy'})}
            />
          </RowCard>
        </Section>
      </AfterFirstPaint>
    </ScrollScreen>
  );
};
