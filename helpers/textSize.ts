import {createContext, useContext} from 'react';
import {MAX_CONTENT_WIDTH} from '../theme/sizes';

// From here on, parts that stand side by side are stacked, and decoration gives way.
const LARGE_TEXT_SCALE = 1.5;

// A word of about twelve letters then still fits on a line inside a card.
const FONT_SIZES_IN_WIDTH = 9;

interface TextSize {
  /** The system's setting. */
  fontScale: number;
  maxFontSize: number;
  width: number;
}

export const textSizeFor = (
  fontScale: number,
  windowWidth: number,
): TextSize => {
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH);
  return {
    fontScale,
    width,
    maxFontSize: Math.floor(width / FONT_SIZES_IN_WIDTH),
  };
};

export const TextSizeContext = createContext(textSizeFor(1, MAX_CONTENT_WIDTH));

export const useTextSize = (): TextSize => useContext(TextSizeContext);

export const useIsLargeText = (): boolean =>
  useTextSize().fontScale >= LARGE_TEXT_SCALE;

/** The system scales the text until it would pass a limit. From there it has that size. */
export const useFontSize = (
  size: number,
  limit: number = Infinity,
): {fontSize: number; allowFontScaling: boolean} => {
  const {fontScale, maxFontSize} = useTextSize();
  const largest = Math.min(limit, maxFontSize);
  return size * fontScale > largest
    ? {fontSize: largest, allowFontScaling: false}
    : {fontSize: size, allowFontScaling: true};
};
