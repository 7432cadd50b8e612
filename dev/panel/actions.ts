import {keys} from 'idb-keyval';
import {dayOf} from '../../logbook/days';
import {live} from '../../logbook/records/stamps';
import {inAppFolder} from '../../store/folders';
import {withVersion} from '../../store/persistence/storedState';
import {clearPersisted} from '../browser/persistence';
import {standIns} from '../browser/standIns';
import {type CareerSize, sampleCareer} from '../samples/career';
import {drawSampleCertificate, jpegBase64Of} from '../samples/certificate';

const {clock, files, keyValueStore, system} = standIns;

export const relaunch = (): void => window.location.reload();

export const reset = (): Promise<void> => clearPersisted().then(relaunch);

export const loadCareer = async (size: CareerSize): Promise<void> => {
  const logbook = sampleCareer(size, dayOf(clock.now()));
  const image = atob(jpegBase64Of(drawSampleCertificate()));
  live(logbook.scans).forEach(scan =>
    files.contents.set(inAppFolder(files, scan.filePath), image),
  );
  // IndexedDB answers in order, so this waits until the images are written.
  await keys();
  keyValueStore.state.values.logbook = JSON.stringify(withVersion(logbook));
  relaunch();
};

export const stayAway = (milliseconds: number = 0): void => {
  system.goToBackground();
  clock.move(milliseconds);
  system.comeToForeground();
};
