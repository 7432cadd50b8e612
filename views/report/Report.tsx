import type {FC} from 'react';
import {AfterFirstPaint} from '../../components/AfterFirstPaint';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {SignOffNotice} from '../../components/contracts/SignOffNotice';
import {HolderQuestion} from '../../components/documents/HolderQuestion';
import {LanguageRow} from '../../components/LanguageRow';
import {ButtonRow, SwitchRow} from '../../components/Row';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {dotted} from '../../i18n/lists';
import {sectionNames} from '../../i18n/messages';
import {
  REPORT_SECTIONS,
  type ReportSection,
} from '../../logbook/records/preferences';
import {selectCurrentDocuments, selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {FirstPage} from './FirstPage';
import {messages} from './messages';

export const Report: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const {reportLanguage, reportSections, reportJoinsHitches, email, phone} =
    useSelect(selectProfile);
  useTopBar({title: t(messages.title)});

  const toggle = (toggled: ReportSection, isOn: boolean): void =>
    dispatch(
      changeProfile({
        reportSections: REPORT_SECTIONS.filter(section =>
          section === toggled ? isOn : reportSections.includes(section),
        ),
      }),
    );

  return (
    <ScrollScreen
      footer={
        <>
          <Button
            grow
            icon="file-pdf"
            label={t(messages.preview)}
            onPress={() => navigation.present({screen: 'ReportPreview'})}
          />
          <Button
            grow
            variant="secondary"
            icon="mail"
            label={t(messages.send)}
            onPress={() => navigation.present({screen: 'SendDocuments'})}
          />
        </>
      }>
      <Section>
        <SignOffNotice />
        <HolderQuestion documents={useSelect(selectCurrentDocuments)} />
        <FirstPage />
        <RowCard>
          <ButtonRow
            icon="user"
            title={t(messages.contact)}
            detail={dotted(email, phone) || t(messages.contactMissing)}
            onPress={() => navigation.present({screen: 'Profile'})}
          />
          <LanguageRow
            title={t(messages.language)}
            selected={reportLanguage}
            onPick={language =>
              dispatch(changeProfile({reportLanguage: language}))
            }
          />
        </RowCard>
      </Section>
      <AfterFirstPaint>
        <Section title={t(messages.sections)} note={t(messages.sectionsNote)}>
          <RowCard>
            {REPORT_SECTIONS.map(section => (
              <SwitchRow
                key={section}
                title={t(sectionNames[section])}
                value={reportSections.includes(section)}
                onChange={isOn => toggle(section, isOn)}
              />
            ))}
          </RowCard>
          <RowCard>
            <SwitchRow
              title={t(messages.joinHitches)}
              detail={t(messages.joinHitchesDetail)}
              value={reportJoinsHitches}
              onChange={isOn =>
                dispatch(changeProfile({reportJoinsHitches: isOn}))
              }
            />
          </RowCard>
        </Section>
      </AfterFirstPaint>
    </ScrollScreen>
  );
};
