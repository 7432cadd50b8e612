import {createRoot} from 'react-dom/client';
import {startApp} from '../app/startApp';
import {SCREEN_SIZES, setDisplay} from './browser/display';
import {nativeViews} from './browser/nativeViews';
import {savePersisted} from './browser/persistence';
import {hardware, persistedFiles, standIns} from './browser/standIns';
import {Frame} from './frame/Frame';
import {navigator} from './frame/navigator';
import {Panel} from './panel/Panel';
import './preview.css';

await persistedFiles.load();
window.addEventListener('beforeunload', standIns.system.goToBackground);
window.addEventListener('pagehide', savePersisted);

setDisplay(hardware.size, Number(hardware.textScale));
startApp({services: standIns, nativeViews, navigator});

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <div className="workbench">
    <main style={SCREEN_SIZES[hardware.size]}>
      <Frame />
    </main>
    <aside>
      <Panel />
    </aside>
  </div>,
);
