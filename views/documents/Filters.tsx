import {type FC, startTransition, useState} from 'react';
import {View} from 'react-native';
import {ChipChoice} from '../../components/Chips';
import {fieldNames} from '../../components/documents/messages';
import {Icon} from '../../components/Icon';
import {SearchField} from '../../components/SearchField';
import {Tappable} from '../../components/Tappable';
import {useLocale} from '../../helpers/locale';
import {useAppStore, useOnAction} from '../../helpers/store';
import {themedSheet, useColors} from '../../helpers/theme';
import {categoryNames} from '../../i18n/messages';
import {CATEGORIES} from '../../logbook/records/document';
import {live} from '../../logbook/records/stamps';
import {recordsSaved} from '../../store/events';
import {selectDocuments} from '../../store/logbook';
import {radius, space, TOUCH_TARGET} from '../../theme/sizes';
import {type Filter, filtered, NO_FILTER, searchIn} from './filter';
import {messages} from './messages';

/** It holds the filter itself, so that a key shows before the list has caught up. */
export const Filters: FC<{onChange(filter: Filter): void}> = ({onChange}) => {
  const locale = useLocale();
  const {t} = locale;
  const store = useAppStore();
  const [filter, setFilter] = useState(NO_FILTER);
  const colors = useColors();
  const styles = useSheet();
  const [showsCategories, setShowsCategories] = useState(false);

  const change = (next: Filter): void => {
    setFilter(next);
    startTransition(() => onChange(next));
  };

  useOnAction(recordsSaved, ({payload}) => {
    const saved = live(payload.documents ?? []);
    if (filtered(saved, filter, locale).length < saved.length) {
      change(NO_FILTER);
    }
  });

  // The first search folds every document's text. This one does so while the keyboard opens.
  const prepareSearch = (): unknown =>
    searchIn(locale)(selectDocuments(store.getState()), 'a');

  // Folding the chips away clears the category, so that no filter is ever hidden.
  const toggleCategories = (): void => {
    setShowsCategories(!showsCategories);
    change({query: filter.query});
  };

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.search}>
          <SearchField
            query={filter.query}
            onChange={query => change({...filter, query})}
            onFocus={prepareSearch}
          />
        </View>
        <Tappable
          label={t(messages.filter)}
          expanded={showsCategories}
          onPress={toggleCategories}
          style={[styles.button, showsCategories && styles.active]}>
          <Icon
            name="filter"
            color={showsCategories ? colors.onAction : colors.action}
          />
        </Tappable>
      </View>
      {showsCategories && (
        <ChipChoice
          scrolls
          label={t(fieldNames.category)}
          values={[undefined, ...CATEGORIES]}
          labelOf={category =>
            t(category ? categoryNames[category] : messages.allCategories)
          }
          selected={filter.category}
          onPick={category => change({...filter, category})}
        />
      )}
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  line: {flexDirection: 'row', gap: space.xs},
  search: {flex: 1},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  active: {backgroundColor: colors.action},
}));
