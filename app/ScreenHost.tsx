import {type FC, useMemo} from 'react';
import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {type Metrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ErrorBoundary} from '../components/wrapper/ErrorBoundary';
import {LockGate} from '../components/wrapper/LockGate';
import {SaveFailure} from '../components/wrapper/SaveFailure';
import {createDoubleTapTest} from '../helpers/doubleTap';
import {ScreenContext} from '../helpers/screen';
import {TextSizeContext, textSizeFor} from '../helpers/textSize';
import {ColorsContext} from '../helpers/theme';
import type {AppDependencies} from '../services/appDependencies';
import type {Route, ScreenHostProps} from '../services/navigator';
import type {AppStore} from '../store/types';
import {darkColors, lightColors} from '../theme/colors';
import {DeferredWhileHidden} from './DeferredWhileHidden';
import {rootScreens, screens} from './screens';

// Without metrics to start from, the provider draws nothing in its first frame.
const UNMEASURED: Metrics = {
  frame: {x: 0, y: 0, width: 0, height: 0},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

/** The one wrapper that goes around every screen. */
export const createScreenHost = (
  store: AppStore,
  dependencies: AppDependencies,
): FC<ScreenHostProps> => {
  const isDoubleTap = createDoubleTapTest();

  return function ScreenHost({screenId, route}) {
    const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
    const {fontScale, width} = useWindowDimensions();
    const textSize = useMemo(
      () => textSizeFor(fontScale, width),
      [fontScale, width],
    );
    const context = useMemo(
      () => ({...dependencies, screenId, isDoubleTap}),
      [screenId],
    );
    const Screen = screens[route.screen] as FC<Route>;
    return (
      <Provider store={store}>
        <ScreenContext value={context}>
          <ColorsContext value={colors}>
            <TextSizeContext value={textSize}>
              <SafeAreaProvider
                initialMetrics={UNMEASURED}
                style={[styles.fill, {backgroundColor: colors.background}]}>
                <LockGate>
                  <SaveFailure />
                  <ErrorBoundary
                    canGoBack={!rootScreens.includes(route.screen)}
                    logger={dependencies.services.logger}>
                    <DeferredWhileHidden>
                      <Screen {...route} />
                    </DeferredWhileHidden>
                  </ErrorBoundary>
                </LockGate>
              </SafeAreaProvider>
            </TextSizeContext>
          </ColorsContext>
        </ScreenContext>
      </Provider>
    );
  };
};

const styles = StyleSheet.create({fill: {flex: 1}});
