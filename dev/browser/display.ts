import {Dimensions} from 'react-native';
import {fontSize} from '../../theme/sizes';

export const SCREEN_SIZES = {
  phone: {width: 390, height: 844},
  small: {width: 320, height: 640},
  tablet: {width: 820, height: 1100},
};

/** Tells the app the phone's size and text size, and scales the theme's sizes as the system would. */
export const setDisplay = (
  screen: keyof typeof SCREEN_SIZES,
  scale: number,
): void => {
  const report = (): unknown =>
    Object.assign(Dimensions.get('window'), SCREEN_SIZES[screen], {
      fontScale: scale,
    });
  report();
  Dimensions.addEventListener('change', report);

  const sheet = new CSSStyleSheet();
  for (const size of scale === 1 ? [] : Object.values(fontSize)) {
    sheet.insertRule(
      `[data-screen] [style*="font-size: ${size}px"] {font-size: ${
        size * scale
      }px !important}`,
    );
  }
  document.adoptedStyleSheets = [sheet];
};
