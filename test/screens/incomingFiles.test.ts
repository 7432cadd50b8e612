import {aLogbook} from '../builders';
import {createFakes, storedLogbook} from '../fakes';
import {incoming} from '../fakeServices';
import {aJpeg} from '../files';
import {happen, launch, launchOn, sees, tap, type} from '../launch';
import {MEDICAL} from '../pages';

const share = async fakes =>
  fakes.incomingFiles.send(
    await incoming(fakes.files, {'b.jpg': aJpeg(MEDICAL)}),
  );

it('reads a file that another app shares', async () => {
  const fakes = await launch();

  await happen(() => share(fakes));

  expect(sees('Ready (1)')).toBe(true);
});

it('reads a file that started the app', async () => {
  const fakes = createFakes({logbook: aLogbook()});
  await share(fakes);

  await launchOn(fakes);

  expect(sees('Ready (1)')).toBe(true);
});

it('keeps a file until onboarding is done', async () => {
  const fakes = createFakes();
  await share(fakes);
  await launchOn(fakes);

  await type('Full name', 'Anna Nowak');
  await tap('Get started');

  expect(sees('Ready (1)')).toBe(true);
});

it('saves once what is shared twice', async () => {
  const fakes = await launch();
  await happen(() => share(fakes));
  await happen(() => share(fakes));

  await tap('Save all (1)');
  await tap('Save all (1)');

  expect(storedLogbook(fakes).attachments).toHaveLength(1);
});

describe('while the app is locked', () => {
  let fakes;

  beforeEach(async () => {
    fakes = createFakes({logbook: aLogbook(), device: {lockEnabled: true}});
    fakes.authenticator.state.answer = 'failed';
    await share(fakes);
    await launchOn(fakes);
  });

  it('shows only the lock', () => {
    expect(sees('Dittybox is locked')).toBe(true);
  });

  it('reads the file after unlocking', async () => {
    fakes.authenticator.state.answer = 'passed';

    await tap('Retry');

    expect(sees('Ready (1)')).toBe(true);
  });
});
