import type {ComponentProps, FC} from 'react';
import {useTextSize} from '../helpers/textSize';
import {fontSize, space} from '../theme/sizes';
import {AppText} from './AppText';

// Of a bold capital or digit, as a share of the font size.
const LETTER_WIDTH = 0.62;

// The screen's and a card's, on both sides.
const PADDINGS = 4 * space.l;

/** A number or an amount. It stops growing before it would break across lines. */
export const FigureText: FC<
  ComponentProps<typeof AppText> & {children: string}
> = props => {
  const longest = Math.max(
    ...props.children.split(/[ \n]/).map(word => word.length),
  );
  const fitting = (useTextSize().width - PADDINGS) / (longest * LETTER_WIDTH);
  return (
    <AppText {...props} maxFontSize={Math.max(fitting, fontSize.body + 1)} />
  );
};
