import type {FC} from 'react';
import {TextRow} from '../../components/ListItem';
import {useLocale} from '../../helpers/locale';
import {dotted} from '../../i18n/lists';
import {
  type ContractFields,
  expectedEnd,
} from '../../logbook/sea-time/contracts';
import {toMinorUnits} from '../../logbook/sea-time/currencies';
import {payBasisOf} from '../../logbook/sea-time/earnings';
import {columnName} from '../../logbook/spreadsheet/columnNames';
import type {SheetProblem} from '../../logbook/spreadsheet/types';
import {messages, problemNames} from './messages';

export const ProblemRow: FC<{problem: SheetProblem}> = ({
  problem: {row, field, text, reason, isRowSkipped},
}) => {
  const {t, language} = useLocale();
  return (
    <TextRow
      color="error"
      title={t(isRowSkipped ? messages.rowSkipped : messages.valueSkipped, {
        row,
      })}
      lines={[
        dotted(field && columnName(field, language), text),
        t(problemNames[reason]),
      ]}
    />
  );
};

export const ReadContractRow: FC<{contract: ContractFields}> = ({contract}) => {
  const {dates, country, money} = useLocale();
  const {vesselName, rank, vesselType, flag, company, signOn, currency} =
    contract;
  const basis = payBasisOf(contract);
  const pay =
    basis && money(toMinorUnits(contract[basis] ?? 0, currency), currency);
  return (
    <TextRow
      title={vesselName}
      lines={[
        dotted(rank, vesselType, country(flag), company),
        dotted(dates(signOn, expectedEnd(contract)), pay),
      ]}
    />
  );
};
