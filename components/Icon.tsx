import {
  AntDesign,
  type AntDesignIconName,
} from '@react-native-vector-icons/ant-design/static';
import type {FC} from 'react';
import {useColors} from '../helpers/theme';

export type IconName = AntDesignIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export const Icon: FC<Props> = ({name, size = 20, color}) => {
  const colors = useColors();
  return (
    <AntDesign
      name={name}
      size={size}
      color={color ?? colors.muted}
      aria-hidden
    />
  );
};
