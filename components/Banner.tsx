import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../helpers/textSize';
import {useColors} from '../helpers/theme';
import {useAnnouncement} from '../helpers/useAnnouncement';
import {spoken} from '../i18n/lists';
import {radius, space} from '../theme/sizes';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Tappable} from './Tappable';

export const BANNER_KINDS = {
  error: {tone: 'danger', icon: 'close-circle'},
  warning: {tone: 'warning', icon: 'warning'},
  success: {tone: 'success', icon: 'check-circle'},
  info: {tone: 'neutral', icon: 'info-circle'},
} as const;

interface BannerProps {
  kind: keyof typeof BANNER_KINDS;
  title?: string;
  text?: string;
  /** For the outcome of something that the user just did. Errors always are. */
  announced?: boolean;
  actions?: {label: string; onPress(): unknown}[];
}

export const Banner: FC<BannerProps> = ({
  kind,
  title,
  text,
  announced = kind === 'error',
  actions,
}) => {
  const {tone, icon} = BANNER_KINDS[kind];
  const isLargeText = useIsLargeText();
  const {text: color, background} = useColors().tones[tone];
  useAnnouncement(announced ? spoken(title, text) : undefined);
  return (
    <View style={[styles.banner, {backgroundColor: background}]}>
      {!isLargeText && <Icon name={icon} color={color} />}
      <View style={styles.words}>
        {title ? (
          <AppText size="detail" bold style={{color}}>
            {title}
          </AppText>
        ) : null}
        {text ? (
          <AppText size="detail" style={{color}}>
            {text}
          </AppText>
        ) : null}
        {actions && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Tappable key={action.label} {...action} style={styles.action}>
                <AppText size="detail" bold style={[styles.link, {color}]}>
                  {action.label}
                </AppText>
              </Tappable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
  },
  words: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    marginBottom: -space.m,
  },
  action: {justifyContent: 'center', maxWidth: '100%'},
  link: {textDecorationLine: 'underline'},
});
