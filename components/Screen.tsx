import {
  createContext,
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useColors} from '../helpers/theme';
import {MAX_CONTENT_WIDTH, space} from '../theme/sizes';
import {Pinned} from './Pinned';

interface Props extends PropsWithChildren {
  /** The screen's main buttons, which stay in reach below what scrolls. */
  footer?: ReactNode;
  /** Stays in sight above what scrolls. */
  header?: ReactNode;
}

export const Screen: FC<Props> = ({header, footer, children}) => {
  const colors = useColors();
  return (
    <SafeAreaView
      edges={['left', 'right', 'bottom']}
      style={[styles.fill, {backgroundColor: colors.background}]}>
      {header && <Pinned>{header}</Pinned>}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, {borderTopColor: colors.divider}]}>
          <View style={styles.column}>
            <View style={styles.buttons}>
              <Pinned>{footer}</Pinned>
            </View>
          </View>
        </View>
      ) : null}
    </SafeAreaView>
  );
};

export const ScrollToContext = createContext<
  ((view: View) => void) | undefined
>(undefined);

export const ScrollScreen: FC<Props> = ({children, ...pinned}) => {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const scrollTo = useCallback((view: View) => {
    if (content.current) {
      view.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({y}),
      );
    }
  }, []);

  return (
    <Screen {...pinned}>
      <ScrollView ref={scroller} {...scrollingProps}>
        <View ref={content} collapsable={false} style={styles.sections}>
          <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.l,
  },
  scrolled: {flexGrow: 1, paddingTop: space.l, paddingBottom: space.xl},
  edgeToEdge: {paddingTop: space.s, paddingHorizontal: 0},
  sections: {flexGrow: 1, gap: space.xl},
  footer: {borderTopWidth: 1},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingVertical: space.s,
  },
});

/** For whatever scrolls a screen: centred on a tablet, and clear of the keyboard. */
export const scrollingProps: ScrollViewProps = {
  contentContainerStyle: [styles.column, styles.scrolled],
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'interactive',
  keyboardShouldPersistTaps: 'handled',
};

/** For a virtualised list, whose rows run from edge to edge: a few at first, and a few screenfuls in all. */
export const listProps = {
  ...scrollingProps,
  contentContainerStyle: [styles.column, styles.scrolled, styles.edgeToEdge],
  ListHeaderComponentStyle: {paddingHorizontal: space.l},
  initialNumToRender: 6,
  maxToRenderPerBatch: 6,
  windowSize: 5,
};
