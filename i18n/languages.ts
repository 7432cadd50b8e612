import {type Language, LANGUAGES} from '../logbook/records/preferences';
import {de} from './de';
import {es} from './es';
import {fr} from './fr';
import {nl} from './nl';
import {pl} from './pl';
import {ru} from './ru';

interface LanguageDetails {
  ownName: string;
  tag: string;
  messages: Record<string, string>;
}

export const languages: Record<Language, LanguageDetails> = {
  // English is written once, in the messages.ts beside whatever speaks.
  en: {ownName: 'English', tag: 'en-GB', messages: {}},
  pl: {ownName: 'Polski', tag: 'pl', messages: pl},
  de: {ownName: 'Deutsch', tag: 'de', messages: de},
  nl: {ownName: 'Nederlands', tag: 'nl', messages: nl},
  fr: {ownName: 'Français', tag: 'fr', messages: fr},
  es: {ownName: 'Español', tag: 'es', messages: es},
  ru: {ownName: 'Русский', tag: 'ru', messages: ru},
};

const isLanguage = (code: string): code is Language =>
  LANGUAGES.some(language => language === code);

export const bestLanguage = (preferred: string[]): Language =>
  preferred.find(isLanguage) ?? 'en';
