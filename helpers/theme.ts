import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {type Colors, lightColors} from '../theme/colors';

export const ColorsContext = createContext<Colors>(lightColors);

export const useColors = (): Colors => useContext(ColorsContext);

/** Makes a hook for a style sheet that is built once for each set of colours. */
export const themedSheet = <Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): (() => Sheet) => {
  const sheets = new Map<Colors, Sheet>();
  return function useSheet() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
};
