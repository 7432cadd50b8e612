import type {FC} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useFontSize} from '../../helpers/textSize';
import {themedSheet, useColors} from '../../helpers/theme';
import {fontSize, space, TOUCH_TARGET} from '../../theme/sizes';

/** The text input inside a field's box. */
export const FieldInput: FC<TextInputProps> = props => {
  const styles = useSheet();
  const font = useFontSize(fontSize.body);
  return (
    <TextInput
      {...props}
      placeholderTextColor={useColors().muted}
      allowFontScaling={font.allowFontScaling}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        {fontSize: font.fontSize},
      ]}
    />
  );
};

const useSheet = themedSheet(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    color: colors.text,
  },
  multiline: {minHeight: 2 * TOUCH_TARGET, verticalAlign: 'top'},
}));
