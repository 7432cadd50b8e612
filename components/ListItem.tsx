import type {FC, ReactNode} from 'react';
import {themedSheet} from '../helpers/theme';
import {radius, space} from '../theme/sizes';
import {Tappable} from './Tappable';

interface Props {
  /** The whole item as one sentence. */
  label: string;
  onPress(): unknown;
  children: ReactNode;
}

export const ListItem: FC<Props> = props => (
  <Tappable {...props} style={useSheet().item} />
);

const useSheet = themedSheet(colors => ({
  item: {
    gap: space.xs,
    marginTop: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
