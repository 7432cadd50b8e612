import type {FC, PropsWithChildren} from 'react';
import {ColorsContext} from '../helpers/theme';
import {navyColors} from '../theme/colors';

/** Inside it, cards are navy, text is white and actions are brass. */
export const NavyTheme: FC<PropsWithChildren> = ({children}) => (
  <ColorsContext value={navyColors}>{children}</ColorsContext>
);
