import {type FC, type PropsWithChildren, useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSelect} from '../../helpers/store';
import {selectIsCovered} from '../../store/lock/selectors';
import {NavyTheme} from '../NavyTheme';
import {LockCover} from './LockCover';

/** Keeps its children mounted, so that drafts survive, but out of sight and hearing. */
export const LockGate: FC<PropsWithChildren> = ({children}) => {
  const isCovered = useSelect(selectIsCovered);

  useEffect(() => {
    if (isCovered) {
      Keyboard.dismiss();
    }
  }, [isCovered]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hidden]}>
        {children}
      </View>
      {isCovered && (
        <NavyTheme>
          <LockCover />
        </NavyTheme>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
