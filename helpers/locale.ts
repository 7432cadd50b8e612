import type {Locale} from '../i18n/locale';
import {selectLocale} from '../store/logbook';
import {useSelect} from './store';

export const useLocale = (): Locale => useSelect(selectLocale);
