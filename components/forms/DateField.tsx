import {type FC, memo, type PropsWithChildren, useState} from 'react';
import {useLocale} from '../../helpers/locale';
import {useNativeViews} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import type {Day} from '../../logbook/days';
import {selectIsLocked} from '../../store/selectors';
import {selectToday} from '../../store/session';
import {FieldButton} from './FieldButton';
import {FieldFrame} from './FieldFrame';
import {messages} from './messages';
import {type BoundField, type FieldProps, useBoundField} from './useBoundField';

interface Props extends PropsWithChildren {
  /** Where the picker starts while the field is empty, if not today. */
  near?: Day;
}

const BoundDate = memo<Props & {field: BoundField}>(
  ({field, near, children}) => {
    const {t, date, tag} = useLocale();
    const {DatePicker} = useNativeViews();
    const today = useSelect(selectToday);
    const isLocked = useSelect(selectIsLocked);
    const [open, setOpen] = useState(false);

    // Android's dialog has a window of its own, above the lock.
    if (open && isLocked) {
      setOpen(false);
    }

    return (
      <FieldFrame field={field} shortcuts={children}>
        <FieldButton
          field={field}
          text={field.value ? date(field.value) : t(messages.chooseDate)}
          icon="calendar"
          active={open}
          onPress={() => setOpen(!open)}
        />
        {open && (
          <DatePicker
            day={field.value || near || today}
            label={field.label}
            doneLabel={t(messages.done)}
            localeTag={tag}
            onPick={field.pick}
            onClose={() => setOpen(false)}
          />
        )}
      </FieldFrame>
    );
  },
);

/** Its children are shortcuts to other dates. */
export const DateField: FC<Props & FieldProps> = props => (
  <BoundDate {...props} field={useBoundField(props)} />
);
