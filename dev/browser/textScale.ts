import {Dimensions} from 'react-native';
import {fontSize} from '../../theme/sizes';

/** Does what the system's text size does on a phone: tells the app, and scales the theme's sizes. */
export const setTextScale = (scale: number): void => {
  const report = (): unknown =>
    Object.assign(Dimensions.get('window'), {fontScale: scale});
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
