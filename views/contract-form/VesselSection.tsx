import {useFormikContext} from 'formik';
import {type FC, useMemo, useRef} from 'react';
import {Card} from '../../components/Card';
import {ListField} from '../../components/forms/ListField';
import {TextField} from '../../components/forms/TextField';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {COUNTRY_CODES, countryNames} from '../../i18n/countries';
import type {Contract} from '../../logbook/records/contract';
import type {Language} from '../../logbook/records/preferences';
import {shipsSailed} from '../../logbook/sea-time/contracts';
import {
  bareImo,
  hasValidImoCheckDigit,
  isSevenDigits,
} from '../../logbook/sea-time/imo';
import {usualVesselTypes} from '../../logbook/sea-time/vesselTypes';
import {compareText, fold} from '../../logbook/text';
import type {PickerOption} from '../../services/navigator';
import {messages} from './messages';
import {type ContractValues, SHIP_FIELDS, valuesOf} from './values';

const flagOptions = (language: Language): PickerOption[] =>
  COUNTRY_CODES.map(code => {
    const [label, ...aliases] = countryNames(code, language);
    return {
      value: code,
      label,
      aliases: [code, ...aliases],
      sortKey: fold(label),
    };
  }).sort((a, b) => compareText(a.sortKey, b.sortKey));

export const VesselSection: FC<{others: Contract[]}> = ({others}) => {
  const {t, language, country, decimalMark} = useLocale();
  const {values, setValues} = useFormikContext<ContractValues>();
  const ships = useMemo(() => shipsSailed(others), [others]);
  const shipNames = useMemo(() => ships.map(ship => ship.vesselName), [ships]);
  const failsCheck =
    isSevenDigits(bareImo(values.imo)) && !hasValidImoCheckDigit(values.imo);

  // What the user typed stays. Only what another ship filled in gives way.
  const filledIn = useRef<Record<string, string>>({});
  const fillInShip = (name: string): void => {
    const ship = valuesOf(ships[shipNames.indexOf(name)], decimalMark);
    const particulars = Object.fromEntries(
      SHIP_FIELDS.filter(
        field => !values[field] || values[field] === filledIn.current[field],
      ).map(field => [field, ship[field]]),
    );
    filledIn.current = particulars;
    setValues({...values, ...particulars, vesselName: name}, true);
  };

  return (
    <Section title={t(messages.vessel)}>
      <Card>
        <TextField
          name="vesselName"
          label={messages.vesselName}
          suggestions={shipNames}
          onSuggestionPicked={fillInShip}
          required
        />
        <TextField
          name="imo"
          label={messages.imo}
          kind="whole"
          warning={failsCheck ? t(messages.imoCheckDigit) : undefined}
        />
        <ListField
          name="flag"
          label={messages.flag}
          options={() => flagOptions(language)}
          textOf={country}
        />
        <TextField
          name="vesselType"
          label={messages.vesselType}
          suggestions={usualVesselTypes(language)}
        />
      </Card>
    </Section>
  );
};
