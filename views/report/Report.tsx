import type {FC} from 'react';
import {BrandCard} from '../../components/BrandCard';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Chips} from '../../components/Chips';
import {LanguageRow} from '../../components/LanguageRow';
import {ButtonRow, SwitchRow} from '../../components/Row';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {dotted} from '../../i18n/lists';
import {categoryNames, sectionNames} from '../../i18n/messages';
import {CATEGORIES} from '../../logbook/records/document';
import {
  REPORT_SECTIONS,
  type ReportChoices,
} from '../../logbook/records/profile';
import {selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {messages} from './messages';

const toggled = <Item,>(items: Item[], item: Item): Item[] =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

export const Report: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const {report, email, phone} = useSelect(selectProfile);
  const {sections, scanCategories} = report;
  useTopBar({title: t(messages.title)});

  const choose = (choices: Partial<ReportChoices>): void =>
    dispatch(changeProfile({report: {...report, ...choices}}));

  return (
    <ScrollScreen
      footer={
        <Button
          grow
          icon="file-pdf"
          label={t(messages.preview)}
          onPress={() => navigation.present({screen: 'ReportPreview'})}
        />
      }>
      <Section>
        <BrandCard title={t(messages.heading)} text={t(messages.pitch)} />
        <RowCard>
          <ButtonRow
            icon="user"
            title={t(messages.contact)}
            detail={dotted(email, phone) || t(messages.contactMissing)}
            onPress={() => navigation.present({screen: 'Profile'})}
          />
          <LanguageRow
            title={t(messages.language)}
            selected={report.language}
            onPick={language => choose({language})}
          />
        </RowCard>
      </Section>
      <Section title={t(messages.sections)} note={t(messages.sectionsNote)}>
        <RowCard>
          {REPORT_SECTIONS.map(section => (
            <SwitchRow
              key={section}
              title={t(sectionNames[section])}
              value={sections.includes(section)}
              onChange={() => choose({sections: toggled(sections, section)})}
            />
          ))}
          {sections.includes('scans') && (
            <Card>
              <Chips label={t(messages.scanCategories)}>
                {CATEGORIES.map(category => (
                  <Chip
                    key={category}
                    role="checkbox"
                    label={t(categoryNames[category])}
                    checked={scanCategories.includes(category)}
                    onPress={() =>
                      choose({
                        scanCategories: toggled(scanCategories, category),
                      })
                    }
                  />
                ))}
              </Chips>
            </Card>
          )}
        </RowCard>
      </Section>
    </ScrollScreen>
  );
};
