import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';
import {dayOf} from '../logbook/days';
import type {DatePickerProps} from '../services/nativeViews';
import {localNoonOn} from './localNoon';
import {logger} from './logger';

/** Android's own dialog, open for as long as this is mounted. */
export const DateDialog = (props: DatePickerProps): null => {
  // Opening again for new props would undo what the user has chosen so far.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: localNoonOn(latest.current.day),
      onValueChange: (_event, date) => {
        latest.current.onPick(dayOf(date));
        latest.current.onClose();
      },
      onDismiss: () => latest.current.onClose(),
      onError: error => {
        logger.error('opening the date dialog', error);
        latest.current.onClose();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};
