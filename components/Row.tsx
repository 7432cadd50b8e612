import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useColors} from '../helpers/theme';
import {useAction} from '../helpers/useAction';
import {spoken} from '../i18n/lists';
import {brand} from '../theme/colors';
import {space, TOUCH_TARGET} from '../theme/sizes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface Props {
  icon?: IconName;
  title: string;
  detail?: string;
}

/** Its children stand at the far end. */
export const Row: FC<PropsWithChildren<Props>> = ({
  icon,
  title,
  detail,
  children,
}) => {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={colors.action} />}
      <View style={styles.words}>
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
  leadsOn?: boolean;
  onPress(): unknown;
}

export const ButtonRow: FC<ButtonRowProps> = ({
  leadsOn = true,
  onPress,
  ...row
}) => (
  <Tappable label={spoken(row.title, row.detail)} onPress={onPress}>
    <Row {...row}>{leadsOn && <Icon name="right" size={14} />}</Row>
  </Tappable>
);

interface SwitchRowProps extends Props {
  value: boolean;
  onChange(value: boolean): unknown;
}

export const SwitchRow: FC<SwitchRowProps> = ({value, onChange, ...row}) => {
  const colors = useColors();
  const {run} = useAction();
  return (
    <Row {...row}>
      <Switch
        // A native Switch does not understand aria-label.
        accessibilityLabel={row.title}
        value={value}
        onValueChange={next => run(() => onChange(next))}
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
  words: {flex: 1, gap: 2, paddingVertical: space.m},
});
