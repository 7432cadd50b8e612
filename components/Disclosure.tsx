import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme/sizes';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Tappable} from './Tappable';

interface Props {
  title: string;
  open: boolean;
  onToggle(): void;
}

/** A section heading that folds what follows it. */
export const Disclosure: FC<Props> = ({title, open, onToggle}) => (
  <Tappable
    label={title}
    expanded={open}
    onPress={onToggle}
    style={styles.heading}>
    <AppText bold>{title}</AppText>
    <Icon name={open ? 'up' : 'down'} size={14} />
  </Tappable>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.xs,
  },
});
