import {type FC, useEffect, useReducer} from 'react';
import type {Permission} from '../../services/system';
import {hardware, standIns} from '../browser/standIns';
import {CAREER_SIZES} from '../samples/career';
import {
  damageStoredRecord,
  loadCareer,
  relaunch,
  reset,
  shareSampleFiles,
  stayAway,
} from './actions';
import {Choice} from './Choice';
import {CloudControls} from './CloudControls';

const {billing, calendar, clock, keyValueStore, notifier, images, system} =
  standIns;

const SECOND = 1000;
const DAY = 86_400 * SECOND;
const PERMISSIONS: Permission[] = ['undecided', 'granted', 'denied'];

const moments = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

const Notifications: FC<{title: string; listed: typeof notifier.delivered}> = ({
  title,
  listed,
}) => (
  <>
    <h2>
      {title} ({listed.length})
    </h2>
    <ul aria-label={title}>
      {listed.map((notification, index) => (
        <li key={index}>
          <button onClick={() => notifier.tap(notification.id)}>Tap</button>{' '}
          {moments.format(notification.fireAt)}: <b>{notification.title}</b>.{' '}
          {notification.body}
        </li>
      ))}
    </ul>
  </>
);

/** The controls beside the phone, one for each thing that a stand-in can do. */
export const Panel: FC = () => {
  const [, redraw] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const ticking = setInterval(() => {
      clock.move(0);
      redraw();
    }, SECOND / 2);
    return () => clearInterval(ticking);
  }, []);

  return (
    <>
      <h2>Data</h2>
      <div>
        <button onClick={() => loadCareer(CAREER_SIZES.chiefOfficer)}>
          Load sample career
        </button>
        <button onClick={() => loadCareer(CAREER_SIZES.cadet)}>Cadet</button>
        <button onClick={() => loadCareer(CAREER_SIZES.usual)}>
          Long career
        </button>
        <button onClick={() => loadCareer(CAREER_SIZES.tenfold)}>
          Ten times that
        </button>
        <button onClick={shareSampleFiles}>
          Share sample files to the app
        </button>
        <button onClick={damageStoredRecord}>Damage a stored record</button>
        <button onClick={reset}>Reset</button>
      </div>

      <h2>Clock: {moments.format(clock.now())}</h2>
      <div>
        <button onClick={() => clock.move(-DAY)}>−1 day</button>
        <button onClick={() => clock.move(DAY)}>+1 day</button>
        <button onClick={() => clock.move(30 * DAY)}>+30 days</button>
        <button onClick={() => clock.move(-clock.state.offset)}>Now</button>
        <button onClick={() => stayAway(30 * SECOND)}>
          Background for 30 s
        </button>
        <button onClick={() => stayAway(120 * SECOND)}>
          Background for 2 min
        </button>
      </div>

      <h2>Device</h2>
      <Choice
        label="System"
        state={hardware}
        field="platform"
        options={['ios', 'android']}
        onChange={relaunch}
      />
      <Choice
        label="Size"
        state={hardware}
        field="size"
        options={['phone', 'small', 'tablet']}
        onChange={relaunch}
      />
      <Choice
        label="Text size"
        state={hardware}
        field="textScale"
        options={['1', '2', '3.57']}
        onChange={relaunch}
      />
      <Choice
        label="Storage fails on"
        state={keyValueStore.state}
        field="failing"
        options={['nothing', 'reads', 'writes']}
      />
      <Choice
        label="Notifications"
        state={notifier.state}
        field="permission"
        options={PERMISSIONS}
        onChange={stayAway}
      />
      <Choice
        label="Calendar"
        state={calendar.state}
        field="permission"
        options={PERMISSIONS}
        onChange={stayAway}
      />
      <Choice
        label="Calendar writes"
        state={calendar.state}
        field="writes"
        options={['succeed', 'fail']}
      />
      <Choice
        label="Camera"
        state={images.state}
        field="camera"
        options={['granted', 'denied', 'absent']}
      />

      <h2>Store and iCloud</h2>
      <Choice
        label="Pro"
        state={billing.state}
        field="account"
        options={['none', 'trial', 'active', 'expired']}
        onChange={billing.announce}
      />
      <Choice
        label="Store"
        state={billing.state}
        field="connection"
        options={['reachable', 'unreachable']}
      />
      <Choice
        label="Next purchase"
        state={billing.state}
        field="nextPurchase"
        options={['purchased', 'pending', 'cancelled']}
      />
      <CloudControls />

      <Notifications
        title="Scheduled notifications"
        listed={notifier.scheduled()}
      />
      <Notifications
        title="Delivered notifications"
        listed={notifier.delivered}
      />

      <h2>Calendar events</h2>
      <ul>
        {Object.entries(calendar.state.events).map(
          ([id, {day, title, calendarId}]) => (
            <li key={id}>
              {day}: <b>{title}</b> ({calendarId})
            </li>
          ),
        )}
      </ul>

      <h2>Last opened outside the app</h2>
      <div>{system.opened.at(-1)}</div>
    </>
  );
};
