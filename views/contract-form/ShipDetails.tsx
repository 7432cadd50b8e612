import {type FC, useMemo} from 'react';
import {FoldedFields} from '../../components/forms/FoldedFields';
import {useLocale} from '../../helpers/locale';
import type {Contract} from '../../logbook/records/contract';
import {messages} from './messages';

export const ShipDetails: FC<{others: Contract[]}> = ({others}) => {
  const {t} = useLocale();
  const companies = useMemo(
    () => [...new Set(others.map(({company}) => company).filter(Boolean))],
    [others],
  );
  return (
    <FoldedFields
      title={t(messages.moreDetails)}
      fields={[
        {name: 'company', label: messages.company, suggestions: companies},
        {name: 'grossTonnage', label: messages.grossTonnage, kind: 'decimal'},
        {name: 'deadweight', label: messages.deadweight, kind: 'decimal'},
        {name: 'engineType', label: messages.engineType},
        {name: 'enginePowerKw', label: messages.enginePower, kind: 'decimal'},
      ]}
    />
  );
};
