import type {FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowCard} from '../../components/Card';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {spoken} from '../../i18n/lists';
import {sectionNames, terms} from '../../i18n/messages';
import {experienceOf} from '../../logbook/sea-time/experience';
import {rankName} from '../../logbook/sea-time/ranks';
import {vesselTypeName} from '../../logbook/sea-time/vesselTypes';
import {selectContracts} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {messages} from './messages';

export const ExperienceFigures: FC = () => {
  const {t, years, language} = useLocale();
  const experience = experienceOf(
    useSelect(selectContracts),
    useSelect(selectToday),
  );
  if (!experience) {
    return null;
  }
  const {present, withCompany, inRank, onType, onTankers} = experience;
  const figures = [
    {label: terms.withCompany, name: present.company, value: withCompany},
    {
      label: terms.inRank,
      name: rankName(present.rank, language),
      value: present.rank ? inRank : undefined,
    },
    {
      label: terms.onType,
      name: vesselTypeName(present.vesselType, language),
      value: present.vesselType ? onType : undefined,
    },
    {label: terms.onTankers, value: onTankers},
  ];
  return (
    <Section title={t(sectionNames.summary)} note={t(messages.experienceNote)}>
      <RowCard>
        {figures.map(({label, name, value}) => {
          const figure =
            value === undefined ? t(terms.notStated) : years(value);
          return (
            <View
              key={label.id}
              accessible
              aria-label={spoken(
                name ? `${t(label)} (${name})` : t(label),
                figure,
              )}>
              <Row title={t(label)} detail={name}>
                <AppText bold>{figure}</AppText>
              </Row>
            </View>
          );
        })}
      </RowCard>
    </Section>
  );
};
