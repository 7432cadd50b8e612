import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {RowCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Tappable} from '../../components/Tappable';
import {useColors} from '../../helpers/theme';
import {spoken} from '../../i18n/lists';
import type {PickerOption} from '../../services/navigator';
import {space} from '../../theme/sizes';

interface Props {
  option: PickerOption;
  checked: boolean;
  onPick(value: string): unknown;
}

export const OptionRow: FC<Props> = ({
  option: {value, label, detail},
  checked,
  onPick,
}) => {
  const colors = useColors();
  return (
    <Tappable
      role="radio"
      label={spoken(label, detail)}
      checked={checked}
      onPress={() => onPick(value)}
      style={styles.option}>
      <RowCard>
        <Row title={label} detail={detail}>
          {checked && <Icon name="check" color={colors.action} />}
        </Row>
      </RowCard>
    </Tappable>
  );
};

const styles = StyleSheet.create({option: {marginTop: space.xs}});
