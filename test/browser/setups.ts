export const SETUPS = {
  light: {language: 'en', size: 'phone', colorScheme: 'light'},
  dark: {language: 'pl', size: 'phone', colorScheme: 'dark'},
  'small-german': {language: 'de', size: 'small', colorScheme: 'light'},
  'tablet-russian': {language: 'ru', size: 'tablet', colorScheme: 'dark'},
  'large-text-small-russian': {
    language: 'ru',
    size: 'small',
    colorScheme: 'dark',
    textScale: '2',
  },
  'largest-text-small-german': {
    language: 'de',
    size: 'small',
    colorScheme: 'light',
    textScale: '3.57',
  },
};

export const openSetup = async (
  preview,
  {language, size, colorScheme, textScale = '1'},
) => {
  const tab = await preview.open({locale: language, colorScheme});
  await tab.relaunching(tab.choose('Size', size));
  await tab.relaunching(tab.choose('Text size', textScale));
  return tab;
};
