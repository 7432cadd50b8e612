import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Bar} from '../../components/Bar';
import {Card} from '../../components/Card';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {terms} from '../../i18n/messages';
import type {SeaTimeGroup} from '../../logbook/sea-time/breakdown';

interface Props {
  title: string;
  /** The longest first. */
  groups: SeaTimeGroup[];
  nameOf?(name: string): string;
}

export const Bars: FC<Props> = ({title, groups, nameOf = String}) => {
  const {t, duration} = useLocale();
  return groups.length > 0 ? (
    <Section title={title}>
      <Card>
        {groups.map(({name, seaDays, length}) => {
          const value = duration(length);
          return (
            <Bar
              key={name}
              name={name ? nameOf(name) : t(terms.notStated)}
              spokenValue={value}
              percent={Math.ceil((100 * seaDays) / groups[0].seaDays)}>
              <AppText size="detail" bold>
                {value}
              </AppText>
            </Bar>
          );
        })}
      </Card>
    </Section>
  ) : null;
};
