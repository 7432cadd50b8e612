import {act} from '@testing-library/react-native';
import {createCloud} from '../dev/stand-ins/cloud';
import {aLogbook} from './builders';
import {createFakes} from './fakes';
import {launchOn, stayAway} from './launch';
import {openStore} from './openStore';

/** Starts the app in sync with a second device. `receive` runs an action there, and lets its result arrive. */
export const launchInSync = async records => {
  const options = {
    logbook: aLogbook(records),
    cloud: createCloud(),
    pro: 'active',
    device: {syncEnabled: true},
  };
  const other = await openStore(options);
  const fakes = await launchOn(createFakes(options));
  const receive = async action => {
    await act(async () => {
      await other.run(action);
      await other.stayAway();
    });
    await stayAway(fakes, 0);
  };
  return {...fakes, receive};
};
