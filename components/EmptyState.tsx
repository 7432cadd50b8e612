import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {themedSheet, useColors} from '../helpers/theme';
import {useAnnouncement} from '../helpers/useAnnouncement';
import {radius, space} from '../theme/sizes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
  /** For a failure, which a screen reader should say at once. */
  announced?: boolean;
}

/** Its children are the buttons that say what to do next. */
export const EmptyState: FC<Props> = ({
  icon,
  title,
  text,
  announced,
  children,
}) => {
  useAnnouncement(announced ? title : undefined);
  const colors = useColors();
  const styles = useSheet();
  return (
    <View style={styles.empty}>
      <View style={styles.icon}>
        <Icon name={icon} size={40} color={colors.action} />
      </View>
      <AppText role="heading" size="title" bold centred>
        {title}
      </AppText>
      <AppText size="detail" color="muted" centred>
        {text}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  empty: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.s,
    width: '100%',
    maxWidth: 340,
    paddingVertical: space.xl,
  },
  icon: {
    alignSelf: 'center',
    marginBottom: space.s,
    padding: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.actionTint,
  },
  buttons: {gap: space.m, marginTop: space.l},
}));
