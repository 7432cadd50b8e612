import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import type {DatePickerProps} from '../services/nativeViews';
import {DateDialog} from './DateDialog';
import {DateWheel} from './DateWheel';

export const DatePicker = (props: DatePickerProps): ReactElement =>
  Platform.OS === 'ios' ? <DateWheel {...props} /> : <DateDialog {...props} />;
