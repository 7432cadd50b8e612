import {AntDesign} from '@react-native-vector-icons/ant-design/static';
import {type FC, memo} from 'react';
import {useColorScheme} from 'react-native';
import type {BarColors, ScreenHostProps} from '../../services/navigator';
import {useObservable} from '../browser/observable';
import {PromptLayer} from '../browser/prompts';
import {hosts, layout, navigator, shownStackOf, topBars} from './navigator';

const LOCK: ScreenHostProps = {screenId: 'lock', route: {screen: 'Lock'}};

const Hosted = memo<ScreenHostProps>(({screenId, route}) => {
  const Host = hosts.get(route.screen);
  return Host ? <Host screenId={screenId} route={route} /> : null;
});

const TopBar: FC<{screenId: string; canGoBack: boolean; colors: BarColors}> = ({
  screenId,
  canGoBack,
  colors,
}) => {
  const {title, left, right} = useObservable(topBars)[screenId] ?? {};
  return (
    <header style={{background: colors.topBar, color: colors.onTopBar}}>
      <div>
        {left && <button onClick={left.onPress}>{left.label}</button>}
        {canGoBack && (
          <button aria-label="Back" onClick={() => navigator.close(screenId)}>
            <AntDesign name="left" size={20} color={colors.onTopBar} />
          </button>
        )}
      </div>
      <h1>{title}</h1>
      <div>
        {right && <button onClick={right.onPress}>{right.label}</button>}
      </div>
    </header>
  );
};

const TabBar: FC<{colors: BarColors}> = ({colors}) => {
  const {tabs, rootStack} = useObservable(layout);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <nav role="tablist" style={{background: colors.tabBar[scheme]}}>
      {tabs.map(({screen, title, icon}) => {
        const color = (screen === rootStack ? colors.selectedTab : colors.tab)[
          scheme
        ];
        return (
          <button
            key={screen}
            role="tab"
            aria-selected={screen === rootStack}
            style={{color}}
            onClick={() => navigator.selectTab(screen)}>
            <AntDesign name={icon} size={24} color={color} aria-hidden />
            {title}
          </button>
        );
      })}
    </nav>
  );
};

/** The phone: stands in for the native bars, stacks and alerts. */
export const Frame: FC = () => {
  const shown = useObservable(layout);
  const {colors, tabs, entries, modalStacks, locked} = shown;
  const shownStack = shownStackOf(shown);
  const top = shownStack.at(-1);
  if (!colors || !top) {
    return null;
  }
  return (
    <>
      <div className={locked ? 'layer hidden' : 'layer'}>
        <TopBar
          screenId={top.screenId}
          canGoBack={shownStack.length > 1}
          colors={colors}
        />
        <div className="screens">
          {entries.map(entry => (
            <div
              key={entry.screenId}
              data-screen={entry.route.screen}
              className={entry === top ? 'layer' : 'layer hidden'}>
              <Hosted screenId={entry.screenId} route={entry.route} />
            </div>
          ))}
        </div>
        {tabs.length > 0 && modalStacks.length === 0 && (
          <TabBar colors={colors} />
        )}
      </div>
      {locked && (
        <div className="layer" data-screen="Lock">
          <Hosted {...LOCK} />
        </div>
      )}
      <PromptLayer />
    </>
  );
};
