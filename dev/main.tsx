import {createRoot} from 'react-dom/client';
import {startApp} from '../app/startApp';
import {nativeViews} from './browser/nativeViews';
import {savePersisted} from './browser/persistence';
import {hardware, persistedFiles, standIns} from './browser/standIns';
import {setTextScale} from './browser/textScale';
import {Frame} from './frame/Frame';
import {navigator} from './frame/navigator';
import {Panel} from './panel/Panel';
import './preview.css';

await persistedFiles.load();
window.addEventListener('beforeunload', standIns.system.goToBackground);
window.addEventListener('pagehide', savePersisted);

setTextScale(Number(hardware.textScale));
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
