import {type FC, useMemo} from 'react';
import {useLocale} from '../../helpers/locale';
import {fold, matcherFor} from '../../logbook/text';
import {Chip} from '../Chip';
import {Chips} from '../Chips';
import {messages} from './messages';

const MOST_OFFERED = 8;

interface Props {
  label: string;
  typed: string;
  suggestions: string[];
  onPick(value: string): void;
}

export const SuggestionChips: FC<Props> = ({
  label,
  typed,
  suggestions,
  onPick,
}) => {
  const {t} = useLocale();
  const offered = useMemo(() => {
    const matches = matcherFor(typed);
    return suggestions.includes(typed)
      ? []
      : suggestions
          .filter(value => matches(fold(value)))
          .slice(0, MOST_OFFERED);
  }, [typed, suggestions]);

  return offered.length > 0 ? (
    <Chips scrolls label={t(messages.suggestions, {label})}>
      {offered.map(value => (
        <Chip key={value} label={value} onPress={() => onPick(value)} />
      ))}
    </Chips>
  ) : null;
};
