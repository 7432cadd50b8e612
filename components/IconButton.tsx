import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../theme/sizes';
import {Icon, type IconName} from './Icon';
import {memoWithPress} from './memoWithPress';
import {Tappable} from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

export const IconButton = memoWithPress<Props>(({icon, label, onPress}) => (
  <Tappable label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} />
  </Tappable>
));

const styles = StyleSheet.create({
  button: {width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
});
