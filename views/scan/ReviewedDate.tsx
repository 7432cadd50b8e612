import type {FC} from 'react';
import {Chip} from '../../components/Chip';
import {Chips} from '../../components/Chips';
import {DateField} from '../../components/forms/DateField';
import {
  type FieldProps,
  useBoundField,
} from '../../components/forms/useBoundField';
import {useLocale} from '../../helpers/locale';
import type {Day} from '../../logbook/days';
import {messages} from './messages';

/** A suggested date, with the page's other dates one tap away. */
export const ReviewedDate: FC<FieldProps & {dates: Day[]}> = ({
  dates,
  ...props
}) => {
  const {t, date} = useLocale();
  const {label, value, pick} = useBoundField(props);
  const others = dates.filter(day => day !== value);
  return (
    <DateField {...props} suggested>
      {others.length > 0 && (
        <Chips scrolls label={t(messages.otherDates, {label})}>
          {others.map(day => (
            <Chip key={day} label={date(day)} onPress={() => pick(day)} />
          ))}
        </Chips>
      )}
    </DateField>
  );
};
