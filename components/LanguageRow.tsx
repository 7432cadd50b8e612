import type {FC} from 'react';
import {languages} from '../i18n/languages';
import {type Language, LANGUAGES} from '../logbook/records/preferences';
import {PickerRow} from './PickerRow';

interface Props {
  title: string;
  selected: Language;
  onPick(language: Language): void;
}

export const LanguageRow: FC<Props> = props => (
  <PickerRow
    icon="translation"
    values={LANGUAGES}
    labelOf={language => languages[language].ownName}
    {...props}
  />
);
