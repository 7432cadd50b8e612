import {createCloud} from '../../dev/stand-ins/cloud';
import {syncToggled} from '../../store/device';
import {selectProfile} from '../../store/logbook';
import {changeProfile, finishOnboarding} from '../../store/profile';
import {exportFrom, importFile} from '../backups';
import {HOUR, openStore} from '../openStore';
import {offline, openSyncedPair, visit} from './devices';

const profilesOn = (...devices) =>
  devices.map(device => device.select(selectProfile));

it('keeps an email saved on one device and a report section chosen on the other', async () => {
  const cloud = createCloud();
  const [phone, tablet] = await openSyncedPair(cloud);
  await phone.run(changeProfile({email: 'anna@example.com'}));
  tablet.clock.move(HOUR);
  await offline(cloud, () =>
    tablet.run(changeProfile({reportSections: ['documents']})),
  );

  await visit(tablet, phone);

  const both = {email: 'anna@example.com', reportSections: ['documents']};
  expect(profilesOn(phone, tablet)).toMatchObject([both, both]);
});

describe('a newly onboarded device', () => {
  const full = {fullName: 'Anna Nowak', email: 'anna@example.com'};
  let first;
  let second;

  beforeEach(async () => {
    const cloud = createCloud();
    first = await openStore({cloud, now: '2027-01-01T12:00Z', pro: 'active'});
    await first.run(finishOnboarding({fullName: 'Anna Nowak'}));
    await first.run(changeProfile({email: 'anna@example.com'}));
    second = await openStore({cloud, now: '2027-01-07T12:00Z', pro: 'active'});
    await second.run(finishOnboarding({fullName: 'a'}));
  });

  it('takes the first one’s profile by sync, and wipes nothing', async () => {
    await first.run(syncToggled(true));
    await second.run(syncToggled(true));

    await visit(second, first);

    expect(profilesOn(first, second)).toMatchObject([full, full]);
  });

  it('takes it by Merge', async () => {
    await importFile(second, await exportFrom(first), 'merge');

    expect(profilesOn(second)).toMatchObject([full]);
  });

  it('wipes nothing when its own backup is merged', async () => {
    await importFile(first, await exportFrom(second), 'merge');

    expect(profilesOn(first)).toMatchObject([full]);
  });
});
