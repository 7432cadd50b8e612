import type {FC} from 'react';
import {Card} from '../../components/Card';
import {LabelledValue} from '../../components/LabelledValue';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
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
      <Card>
        {figures.map(({label, name, value}) => (
          <LabelledValue
            key={label.id}
            label={name ? `${t(label)} (${name})` : t(label)}
            value={value === undefined ? t(terms.notStated) : years(value)}
          />
        ))}
      </Card>
    </Section>
  );
};
