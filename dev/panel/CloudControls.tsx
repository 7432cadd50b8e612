import type {FC} from 'react';
import {plusMonths} from '../../logbook/days';
import type {Document} from '../../logbook/records/document';
import {cloud} from '../browser/standIns';
import {changeOnOtherDevice, stayAway} from './actions';
import {Choice} from './Choice';

const extendByAYear = ({expiryDate}: Document): Partial<Document> => ({
  expiryDate: expiryDate && plusMonths(expiryDate, 12),
});

export const CloudControls: FC = () => (
  <>
    <Choice
      label="iCloud"
      state={cloud.state}
      field="connection"
      options={['online', 'offline', 'full', 'signedOut']}
      onChange={stayAway}
    />
    <Choice
      label="iCloud account"
      state={cloud.state}
      field="account"
      options={['own', 'another']}
      onChange={stayAway}
    />
    <Choice
      label="iCloud listing"
      state={cloud.state}
      field="listing"
      options={['prompt', 'late']}
      onChange={stayAway}
    />
    <div>
      With sync on, the other device can take the first document and{' '}
      <button onClick={() => changeOnOtherDevice(extendByAYear)}>
        Extend it by a year
      </button>
      <button onClick={() => changeOnOtherDevice(() => ({deleted: true}))}>
        Delete it
      </button>
    </div>
  </>
);
