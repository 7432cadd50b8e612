import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {forecastOf, licenceTitle} from '../../components/contracts/goalTexts';
import {RouteBar, routeVerdict} from '../../components/contracts/RouteBar';
import {SignOffNotice} from '../../components/contracts/SignOffNotice';
import {Figure} from '../../components/Figure';
import {NavyTheme} from '../../components/NavyTheme';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import type {LicenceRequirement} from '../../logbook/sea-time/licences';
import type {GoalOutlook} from '../../store/seaTime';
import {messages} from './messages';
import {requirementText} from './requirementText';

export const GoalSummary: FC<{outlook: GoalOutlook}> = ({outlook}) => {
  const locale = useLocale();
  const {t, date} = locale;
  const {goal, progress} = outlook;
  const {licence, since} = goal;
  const forecast = forecastOf(outlook, locale);

  const routeText = (route: LicenceRequirement[]): string =>
    route
      .map(each => requirementText(each, licence, locale))
      .reduce((all, part) => t(messages.ofWhich, {all, part}));

  const notes = [
    outlook.routes.length > 1 && t(messages.eitherRoute),
    since && t(messages.since, {date: date(since)}),
    licence === 'engineerOfficer' && t(messages.workshop),
    t(messages.decides),
  ];

  return (
    <Section note={notes.filter(Boolean).join(' ')}>
      <SignOffNotice />
      <NavyTheme>
        <Card>
          <Figure
            label={licenceTitle(licence, locale)}
            value={routeVerdict(progress, locale)}
          />
          {forecast && (
            <AppText size="detail" color="muted">
              {forecast}
            </AppText>
          )}
        </Card>
      </NavyTheme>
      {!since && (licence === 'ableDeck' || licence === 'ableEngine') && (
        <Banner kind="warning" text={t(messages.onceQualified)} />
      )}
      <Card>
        {outlook.routes.map((each, index) => (
          <RouteBar key={index} name={routeText(each.route)} progress={each} />
        ))}
      </Card>
    </Section>
  );
};
