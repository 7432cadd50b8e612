import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../helpers/textSize';
import {useColors} from '../helpers/theme';
import {useAnnouncement} from '../helpers/useAnnouncement';
import {radius, space, TOUCH_TARGET} from '../theme/sizes';
import {AppText} from './AppText';
import {BANNER_KINDS} from './Banner';
import {Icon} from './Icon';
import {Tappable} from './Tappable';

export interface InlineNoticeProps {
  kind: keyof typeof BANNER_KINDS;
  text: string;
  action?: {label: string; onPress(): unknown};
}

/** A banner of a line or two, with its one action beside it. */
export const InlineNotice: FC<InlineNoticeProps> = ({kind, text, action}) => {
  const {tone, icon} = BANNER_KINDS[kind];
  const {text: color, background} = useColors().tones[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(kind === 'error' ? text : undefined);
  return (
    <View
      style={[
        styles.notice,
        !isLargeText && styles.line,
        {backgroundColor: background},
      ]}>
      {!isLargeText && <Icon name={icon} size={16} color={color} />}
      <AppText
        size="caption"
        style={[styles.text, !isLargeText && styles.fill, {color}]}>
        {text}
      </AppText>
      {action && (
        <Tappable
          {...action}
          style={[styles.action, !isLargeText && styles.narrow]}>
          <AppText size="caption" bold style={[styles.link, {color}]}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {paddingHorizontal: space.m, borderRadius: radius.card},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  text: {paddingVertical: space.s},
  fill: {flex: 1},
  action: {justifyContent: 'center', minWidth: TOUCH_TARGET},
  narrow: {maxWidth: '34%', alignItems: 'flex-end'},
  link: {textDecorationLine: 'underline'},
});
