import {createRoot} from 'react-dom/client';
import {startApp} from '../app/startApp';
import {storeRemembered} from './browser/memory';
import {nativeViews} from './browser/nativeViews';
import {hardware, rememberedFiles, standIns} from './browser/standIns';
import {Frame} from './frame/Frame';
import {navigator} from './frame/navigator';
import {Panel} from './panel/Panel';
import './preview.css';

await rememberedFiles.load();
window.addEventListener('beforeunload', standIns.system.goToBackground);
window.addEventListener('pagehide', storeRemembered);

startApp({services: standIns, nativeViews, navigator});

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <div className="workbench">
    <main className={hardware.size}>
      <Frame />
    </main>
    <aside>
      <Panel />
    </aside>
  </div>,
);
