import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {memoised} from '../logbook/memoised';
import {type Colors, lightColors} from '../theme/colors';

export const ColorsContext = createContext<Colors>(lightColors);

export const useColors = (): Colors => useContext(ColorsContext);

/** Makes a hook for a style sheet that is built once for each set of colours. */
export const themedSheet = <Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): (() => Sheet) => {
  const sheetFor = memoised((colors: Colors) =>
    StyleSheet.create(build(colors)),
  );
  return function useSheet() {
    return sheetFor(useColors());
  };
};
