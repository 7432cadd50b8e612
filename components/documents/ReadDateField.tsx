import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useLocale} from '../../helpers/locale';
import {asDay, type Day, plusMonths} from '../../logbook/days';
import type {Reading} from '../../logbook/import/reading';
import {Chip} from '../Chip';
import {ChipChoice, Chips} from '../Chips';
import {DateField} from '../forms/DateField';
import {type FieldProps, useBoundField} from '../forms/useBoundField';
import {fieldNames, messages} from './messages';

interface Props extends Omit<FieldProps, 'name' | 'label'> {
  name: 'issueDate' | 'expiryDate';
  reading?: Reading;
  /** The page's dates, which are one tap away. */
  dates?: Day[];
}

/** A date with what the reader had to offer for it: two readings, a worked-out one, or others. */
export const ReadDateField: FC<Props> = ({reading, dates = [], ...rest}) => {
  const {t, date} = useLocale();
  const props = {...rest, label: fieldNames[rest.name]};
  const {label, value, pick} = useBoundField(props);
  const readings = reading?.ambiguous[rest.name];
  const {values} = useFormikContext<{issueDate: string}>();
  const issueDate = asDay(values.issueDate) ?? reading?.suggestions.issueDate;
  const workedOut =
    rest.name === 'expiryDate' && !value && issueDate && reading?.validMonths
      ? plusMonths(issueDate, reading.validMonths)
      : undefined;
  const others = dates.filter(day => day !== value);

  if (readings) {
    return (
      <DateField {...props} hint={t(messages.twoReadings)}>
        <ChipChoice
          label={t(messages.readings, {label})}
          values={readings}
          labelOf={day => date(day)}
          selected={value}
          onPick={pick}
        />
      </DateField>
    );
  }
  return (
    <DateField {...props}>
      {(workedOut || others.length > 0) && (
        <Chips scrolls={!workedOut} label={t(messages.otherDates, {label})}>
          {workedOut && (
            <Chip
              label={t(messages.workedOut, {date: date(workedOut)})}
              onPress={() => pick(workedOut)}
            />
          )}
          {others.map(day => (
            <Chip key={day} label={date(day)} onPress={() => pick(day)} />
          ))}
        </Chips>
      )}
    </DateField>
  );
};
