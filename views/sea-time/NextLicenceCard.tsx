import {memo} from 'react';
import {Card} from '../../components/Card';
import {forecastOf} from '../../components/contracts/goalTexts';
import {
  licenceNames,
  messages as contracts,
} from '../../components/contracts/messages';
import {RouteBar, routeVerdict} from '../../components/contracts/RouteBar';
import {Tappable} from '../../components/Tappable';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {spoken} from '../../i18n/lists';
import {selectGoalOutlook} from '../../store/seaTime';

export const NextLicenceCard = memo(() => {
  const locale = useLocale();
  const navigation = useNavigation();
  const outlook = useSelect(selectGoalOutlook);
  if (!outlook) {
    return null;
  }
  const name = `${locale.t(contracts.nextLicence)}: ${locale.t(
    licenceNames[outlook.goal.licence],
  )}`;
  const forecast = forecastOf(outlook, locale);
  return (
    <Tappable
      label={spoken(name, routeVerdict(outlook.progress, locale), forecast)}
      onPress={() => navigation.push({screen: 'NextLicence'})}>
      <Card>
        <RouteBar name={name} progress={outlook.progress} note={forecast} />
      </Card>
    </Tappable>
  );
});
