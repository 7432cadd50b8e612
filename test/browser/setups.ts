import {fontSize} from '../../theme/sizes';

export const SETUPS = {
  light: {language: 'en', size: 'phone', colorScheme: 'light'},
  dark: {language: 'pl', size: 'phone', colorScheme: 'dark'},
  'small-german': {language: 'de', size: 'small', colorScheme: 'light'},
  'tablet-russian': {language: 'ru', size: 'tablet', colorScheme: 'dark'},
  'large-text-german': {
    language: 'de',
    size: 'phone',
    colorScheme: 'light',
    textScale: 2,
  },
  'large-text-small-russian': {
    language: 'ru',
    size: 'small',
    colorScheme: 'dark',
    textScale: 2,
  },
};

/** Does what the system's text size does on a phone. */
const scaledText = scale =>
  Object.values(fontSize)
    .map(
      size =>
        `[data-screen] [style*="font-size: ${size}px"] {font-size: ${
          size * scale
        }px !important}`,
    )
    .concat(
      `[data-screen] :is(input, textarea) {font-size: ${
        fontSize.body * scale
      }px !important}`,
    )
    .join('\n');

export const openSetup = async (
  preview,
  {language, size, colorScheme, textScale = 1},
) => {
  const tab = await preview.open({locale: language, colorScheme});
  await tab.page.addInitScript(css => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets = [sheet];
  }, scaledText(textScale));
  await tab.relaunching(tab.choose('Size', size));
  return tab;
};
