import type {FC} from 'react';
import {Image} from 'react-native';
import mark from './mark.png';

export const Logo: FC<{size: number}> = ({size}) => (
  <Image source={mark} style={{width: size, height: size}} aria-hidden />
);
