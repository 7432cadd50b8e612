import type {FC} from 'react';
import {TextInput, View} from 'react-native';
import {useLocale} from '../helpers/locale';
import {useFontSize} from '../helpers/textSize';
import {themedSheet, useColors} from '../helpers/theme';
import {
  fontSize,
  MAX_PINNED_FONT_SIZE,
  radius,
  space,
  TOUCH_TARGET,
} from '../theme/sizes';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {messages} from './messages';

interface Props {
  query: string;
  onChange(query: string): void;
  onFocus?(): void;
}

export const SearchField: FC<Props> = ({query, onChange, onFocus}) => {
  const {t} = useLocale();
  const colors = useColors();
  const styles = useSheet();
  const font = useFontSize(fontSize.body, MAX_PINNED_FONT_SIZE);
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
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        allowFontScaling={font.allowFontScaling}
        style={[styles.input, {fontSize: font.fontSize}]}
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
  },
}));
