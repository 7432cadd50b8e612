import {type FC, type PropsWithChildren, useMemo} from 'react';
import {TextSizeContext, useTextSize} from '../helpers/textSize';
import {MAX_PINNED_FONT_SIZE} from '../theme/sizes';

/** For what does not scroll: the text inside it stops growing early. */
export const Pinned: FC<PropsWithChildren<{maxFontSize?: number}>> = ({
  maxFontSize = MAX_PINNED_FONT_SIZE,
  children,
}) => {
  const textSize = useTextSize();
  const capped = useMemo(
    () => ({...textSize, maxFontSize}),
    [textSize, maxFontSize],
  );
  return <TextSizeContext value={capped}>{children}</TextSizeContext>;
};
