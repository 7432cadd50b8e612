import {mimeOfBytes} from '../../logbook/fileTypes';
import {storedLogbook} from '../fakes';
import {launch, openTab, sees, shown, tap, type} from '../launch';

let fakes;

beforeEach(async () => {
  fakes = await launch();
  await openTab('Settings');
  await tap('Profile');
});

it('refuses an email address with a comma for its dot', async () => {
  await type('Email', 'ivan@gmail,com');

  await tap('Save');

  expect(sees(/Check the address/)).toBe(true);
});

it('keeps what agencies’ forms ask for folded away', () => {
  expect(shown().queryByLabelText('Next of kin')).toBeNull();
});

it('saves what agencies’ forms ask for', async () => {
  await tap('Photo and more for agencies’ forms');
  await type('Next of kin', 'Jan Nowak (father)');
  await type('Shoe size', ' 39 ');

  await tap('Save');

  expect(storedLogbook(fakes).profile).toMatchObject({
    nextOfKin: 'Jan Nowak (father)',
    shoeSize: '39',
  });
});

it('saves a photo', async () => {
  await tap('Photo and more for agencies’ forms');
  await tap('Choose a photo');

  await tap('Save');

  expect(mimeOfBytes(atob(storedLogbook(fakes).profile.photo))).toBe(
    'image/jpeg',
  );
});
