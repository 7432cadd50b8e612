import type {FC} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useFontSize} from '../helpers/textSize';
import {useColors} from '../helpers/theme';
import {fontSize} from '../theme/sizes';

interface Props extends TextProps {
  size?: keyof typeof fontSize;
  color?: 'text' | 'muted' | 'action' | 'onAction' | 'error';
  bold?: boolean;
  centred?: boolean;
  maxFontSize?: number;
}

export const AppText: FC<Props> = ({
  size = 'body',
  color = 'text',
  bold,
  centred,
  maxFontSize,
  style,
  ...textProps
}) => {
  const colors = useColors();
  const font = useFontSize(fontSize[size], maxFontSize);
  return (
    <Text
      allowFontScaling={font.allowFontScaling}
      android_hyphenationFrequency="normal"
      style={[
        styles.text,
        {fontSize: font.fontSize, color: colors[color]},
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    fontVariant: ['tabular-nums'],
  },
  bold: {fontWeight: '600'},
  centred: {textAlign: 'center'},
});
