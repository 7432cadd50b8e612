import {aDocument, aProfile} from '../builders';
import {
  choose,
  control,
  field,
  goBack,
  hasControl,
  launch,
  sees,
  tap,
  type,
} from '../launch';
import {addDocument} from '../steps';

const course = aDocument({title: 'Książeczka'});
const passport = aDocument({category: 'passport', title: 'Red one'});
const documents = [course, passport];

const listed = () =>
  documents
    .map(({title}) => title)
    .filter(title => hasControl('button', title));

it.each([
  ['KSIAZ', 'its title'],
  ['stcw', 'the category that its row prints'],
])('narrows the list as "%s" is typed, by %s', async query => {
  await launch({documents});

  await type('Search', query);

  expect(listed()).toEqual(['Książeczka']);
});

it('finds a category by its name in the app’s language', async () => {
  await launch({documents, profile: aProfile({language: 'pl'})});

  await type('Szukaj', 'paszport');

  expect(listed()).toEqual(['Red one']);
});

it('says when it finds nothing', async () => {
  await launch({documents});

  await type('Search', 'xyz');

  expect(sees('Nothing found')).toBe(true);
});

describe('a hit in the archive', () => {
  beforeEach(async () => {
    await launch({documents: [course, {...passport, archived: true}]});
    await type('Search', 'red');
  });

  it('is shown unfolded', () => {
    expect(control('button', 'Red one, Archived')).toBeVisible();
  });

  it('is shown unfolded though the last search’s were folded away', async () => {
    await tap('Archived (1)');

    await type('Search', 'passport');

    expect(control('button', 'Red one, Archived')).toBeVisible();
  });
});

describe('a document that was just saved', () => {
  beforeEach(() => launch({documents}));

  it('is not hidden by a search', async () => {
    await type('Search', 'red');

    await addDocument({title: 'Permit', expiryDate: '2030-01-01'});
    await goBack();

    expect(control('button', 'Permit')).toBeVisible();
  });

  it('is not hidden by a category', async () => {
    await tap('Filter by category');
    await choose('Passport');

    await addDocument({title: 'Permit', expiryDate: '2030-01-01'});
    await goBack();

    expect(control('button', 'Permit')).toBeVisible();
  });

  it('leaves a search that finds it as it is', async () => {
    await type('Search', 'permit');

    await addDocument({title: 'Permit', expiryDate: '2030-01-01'});
    await goBack();

    expect(field('Search')).toHaveDisplayValue('permit');
  });
});
