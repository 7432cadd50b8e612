import type {FC, ReactNode} from 'react';
import {Card} from '../../components/Card';
import {RouteBar} from '../../components/contracts/RouteBar';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import type {Message} from '../../i18n/locale';
import {
  revalidationProgress,
  type RevalidationRouteName,
  revalidationRoutes,
} from '../../logbook/sea-time/revalidation';
import {TANKER_CARGOES} from '../../logbook/sea-time/vesselTypes';
import {selectContracts} from '../../store/logbook';
import {selectCountingMethod} from '../../store/seaTime';
import {selectToday} from '../../store/session';
import {messages, routeNames} from './messages';

export const Revalidation: FC = () => {
  const {t} = useLocale();
  const contracts = useSelect(selectContracts);
  const today = useSelect(selectToday);
  const method = useSelect(selectCountingMethod);
  const routes = revalidationRoutes(contracts, today);

  const section = (
    title: Message,
    note: Message,
    shown: RevalidationRouteName[],
  ): ReactNode =>
    shown.length > 0 && (
      <Section title={t(title)} note={t(note)}>
        <Card>
          {shown.map(route => (
            <RouteBar
              key={route}
              name={t(routeNames[route])}
              progress={revalidationProgress(route, contracts, method, today)}
            />
          ))}
        </Card>
      </Section>
    );
  const tankers = TANKER_CARGOES.filter(cargo => routes.includes(cargo));

  return (
    <>
      {section(
        messages.revalidation,
        messages.revalidationNote,
        routes.filter(route => !tankers.some(cargo => cargo === route)),
      )}
      {section(messages.tankers, messages.tankersNote, tankers)}
    </>
  );
};
