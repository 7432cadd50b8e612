import assert from 'node:assert/strict';
import {rmSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {pathToFileURL} from 'node:url';
import {runBundle} from './bundle';
import {createFabric, textsOf} from './fabric';
import {nativeModules} from './nativeModules';
import {createNavigation} from './navigation';
import {createPhone, putFile} from './phone';
import {createRuntime} from './runtime';

const WAIT_MS = 30_000;
const POLL_MS = 10;
const SETTLE_MS = 100;
// The app's logger writes warnings.
const WARNING_LEVEL = 2;
const NOTIFICATION_PRESS = 1;

const launch = phone => {
  const fabric = createFabric();
  let lastRootTag = 1;
  const navigation = createNavigation({
    mount: (name, initialProps) => {
      const rootTag = (lastRootTag += 10);
      context.RN$AppRegistry.runApplication(name, {
        rootTag,
        initialProps,
        fabric: true,
      });
      return rootTag;
    },
    unmount: rootTag => context.RN$stopSurface(rootTag),
  });
  const {context, stop} = createRuntime(phone.platform, {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    nativeFabricUIManager: fabric.uiManager,
    nativeLoggingHook: (line, level) => {
      if (level >= WARNING_LEVEL) {
        phone.errors.push(line);
      }
    },
    nativeModuleProxy: {
      ...nativeModules(phone),
      RNNTurboModule: navigation.nativeModule,
    },
  });
  const emit = (name, event?) =>
    context.__rctDeviceEventEmitter.emit(name, event);

  const evaluatedPaths = runBundle(phone.platform, context);
  emit('RNN.AppLaunched');

  const views = () => fabric.viewsIn(navigation.visibleRootTag());
  const texts = () => views().flatMap(textsOf);

  const waitFor = async (find, wanted = String(find)) => {
    const deadline = Date.now() + WAIT_MS;
    while (Date.now() < deadline) {
      fabric.layOut(navigation.visibleRootTag());
      await sleep(POLL_MS);
      assert.deepEqual(phone.errors, []);
      const found = find();
      if (found) {
        return found;
      }
    }
    assert.fail(`Waited for ${wanted}, and saw:\n${texts().join('\n')}`);
  };

  const see = text =>
    waitFor(() => views().findLast(view => textsOf(view).includes(text)), text);

  return {
    phone,
    stop,
    texts,
    waitFor,
    see,
    openTab: navigation.openTab,
    tap: async text => fabric.tap(await see(text)),
    switchOn: async label => fabric.switchOn(await see(label)),
    tapInTopBar: async label =>
      emit(
        'RNN.NavigationButtonPressed',
        await waitFor(() => navigation.topBarButton(label), label),
      ),
    answerAlert: async label =>
      (await waitFor(() => phone.alerts.shift())).press(label),
    hasEvaluated: library =>
      evaluatedPaths.some(path => path.includes(`/node_modules/${library}/`)),
    offerInPicker: (name, bytes) => {
      phone.pickedPath = putFile(`${phone.folder}/Downloads/${name}`, bytes);
    },
    sendFromAnotherApp: (name, bytes) => {
      if (phone.platform === 'ios') {
        const path = putFile(`${phone.appFolder}/Inbox/${name}`, bytes);
        emit('url', {url: pathToFileURL(path).href});
      } else {
        emit('appStateDidChange', {app_state: 'background'});
        phone.sentPaths.push(putFile(`${phone.folder}/Mail/${name}`, bytes));
        emit('appStateDidChange', {app_state: 'active'});
      }
    },
    tapNotification: notification => {
      const detail = {notification, pressAction: {id: 'default'}};
      phone.notificationTaps.push(detail);
      emit('app.notifee.notification-event', {
        type: NOTIFICATION_PRESS,
        detail,
      });
    },
  };
};

/**
 * Makes a test that takes its steps in a newly launched app. Any error fails it, and
 * node:test itself fails it on an unhandled rejection.
 */
export const withApp = (platform, steps, settings?) => async () => {
  const phone = createPhone(platform, settings);
  const app = launch(phone);
  try {
    await app.waitFor(() => app.texts().length > 0);
    await steps(app);
    await sleep(SETTLE_MS);
    assert.deepEqual(phone.errors, []);
    assert.deepEqual(phone.alerts, []);
  } finally {
    app.stop();
    rmSync(phone.folder, {recursive: true});
  }
};
