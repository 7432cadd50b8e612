import {type FC, useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {NoMatches} from '../../components/NoMatches';
import {Screen, scrollingProps} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useAction} from '../../helpers/useAction';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {fold, matcherFor} from '../../logbook/text';
import type {ScreenParams} from '../../services/navigator';
import {OptionRow} from './OptionRow';

const MOST_WITHOUT_SEARCH = 12;

export const Picker: FC<ScreenParams['Picker']> = ({
  title,
  options,
  selected,
  onPick,
}) => {
  const navigation = useNavigation();
  const {run} = useAction();
  const [query, setQuery] = useState('');
  useTopBar({title});

  const searchable = useMemo(
    () =>
      options.map(({label, detail, aliases = []}) =>
        fold([label, detail, ...aliases].join(' ')),
      ),
    [options],
  );
  const matches = matcherFor(query);

  const pick = (value: string): Promise<void> =>
    run(() => {
      onPick(value);
      return navigation.close();
    });

  return (
    <Screen>
      <FlatList
        {...scrollingProps}
        data={options.filter((_, index) => matches(searchable[index]))}
        keyExtractor={option => option.value}
        renderItem={({item}) => (
          <OptionRow
            option={item}
            checked={item.value === selected}
            onPick={pick}
          />
        )}
        ListHeaderComponent={
          options.length > MOST_WITHOUT_SEARCH ? (
            <SearchField query={query} onChange={setQuery} />
          ) : null
        }
        ListEmptyComponent={NoMatches}
      />
    </Screen>
  );
};
