import {type FC, useState} from 'react';
import {View} from 'react-native';
import {ChipChoice} from '../../components/Chips';
import {fieldNames} from '../../components/documents/messages';
import {Icon} from '../../components/Icon';
import {SearchField} from '../../components/SearchField';
import {Tappable} from '../../components/Tappable';
import {useLocale} from '../../helpers/locale';
import {themedSheet, useColors} from '../../helpers/theme';
import {categoryNames} from '../../i18n/messages';
import {CATEGORIES} from '../../logbook/records/document';
import {radius, space, TOUCH_TARGET} from '../../theme/sizes';
import {messages} from './messages';
import type {Filter} from './useGroups';

interface Props {
  filter: Filter;
  onChange(filter: Filter): void;
}

export const Filters: FC<Props> = ({filter, onChange}) => {
  const {t} = useLocale();
  const colors = useColors();
  const styles = useSheet();
  const [showsCategories, setShowsCategories] = useState(false);

  // Folding the chips away clears the category, so that no filter is ever hidden.
  const toggleCategories = (): void => {
    setShowsCategories(!showsCategories);
    onChange({query: filter.query});
  };

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.search}>
          <SearchField
            query={filter.query}
            onChange={query => onChange({...filter, query})}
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
          onPick={category => onChange({...filter, category})}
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
