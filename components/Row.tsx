import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useIsLargeText} from '../helpers/textSize';
import {useColors} from '../helpers/theme';
import {useAction} from '../helpers/useAction';
import {spoken} from '../i18n/lists';
import {brand} from '../theme/colors';
import {space, TOUCH_TARGET} from '../theme/sizes';
import {AppText} from './AppText';
import {Checkbox} from './Checkbox';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface Props {
  icon?: IconName;
  title: string;
  detail?: string;
}

/** Its children stand at the far end or, when the text is large, below. */
export const Row: FC<PropsWithChildren<Props>> = ({
  icon,
  title,
  detail,
  children,
}) => {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={
        isLargeText
          ? [styles.stacked, Boolean(children) && styles.padded]
          : styles.row
      }>
      {icon && !isLargeText && <Icon name={icon} color={colors.action} />}
      <View style={[styles.words, !isLargeText && styles.fill]}>
        <AppText>{title}</AppText>
        {detail ? (
          <AppText size="detail" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
};

interface ButtonRowProps extends Props {
  /** False for a row that acts at once instead of opening something. */
  navigates?: boolean;
  onPress(): unknown;
}

export const ButtonRow: FC<ButtonRowProps> = ({
  navigates = true,
  onPress,
  ...row
}) => {
  const isLargeText = useIsLargeText();
  return (
    <Tappable label={spoken(row.title, row.detail)} onPress={onPress}>
      <Row {...row}>
        {navigates && !isLargeText && <Icon name="right" size={14} />}
      </Row>
    </Tappable>
  );
};

interface CheckRowProps extends Props {
  checked: boolean;
  onChange(checked: boolean): unknown;
}

export const CheckRow: FC<CheckRowProps> = ({checked, onChange, ...row}) => (
  <Tappable
    role="checkbox"
    label={spoken(row.title, row.detail)}
    checked={checked}
    onPress={() => onChange(!checked)}>
    <Row {...row}>
      <Checkbox checked={checked} />
    </Row>
  </Tappable>
);

interface SwitchRowProps extends Props {
  value: boolean;
  onChange(value: boolean): unknown;
}

export const SwitchRow: FC<SwitchRowProps> = ({value, onChange, ...row}) => {
  const colors = useColors();
  const {runTap} = useAction();
  return (
    <Row {...row}>
      <Switch
        // A native Switch does not understand aria-label.
        accessibilityLabel={row.title}
        value={value}
        onValueChange={next => runTap(row.title, () => onChange(next))}
        trackColor={{true: colors.action, false: colors.outline}}
        thumbColor={brand.onNavy}
        hitSlop={space.m}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.l,
  },
  stacked: {alignItems: 'flex-start', paddingHorizontal: space.l},
  padded: {paddingBottom: space.m},
  words: {maxWidth: '100%', gap: 2, paddingVertical: space.m},
  fill: {flex: 1},
});
