import type {FC} from 'react';
import {TextInput, View} from 'react-native';
import {useLocale} from '../helpers/locale';
import {themedSheet, useColors} from '../helpers/theme';
import {fontSize, radius, space, TOUCH_TARGET} from '../theme/sizes';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {messages} from './messages';

interface Props {
  query: string;
  onChange(query: string): void;
}

export const SearchField: FC<Props> = ({query, onChange}) => {
  const {t} = useLocale();
  const colors = useColors();
  const styles = useSheet();
  return (
    <View style={styles.field}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={t(messages.search)}
        placeholder={t(messages.search)}
        placeholderTextColor={colors.muted}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query ? (
        <IconButton
          icon="close-circle"
          label={t(messages.clearSearch)}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    color: colors.text,
    fontSize: fontSize.body,
  },
}));
