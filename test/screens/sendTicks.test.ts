import {aContract, aDocument, anAttachment, aProfile} from '../builders';
import {aJpeg} from '../files';
import {control, launch, launchOn, quit, tap} from '../launch';
import {course, openSending, openWith, send, TWO_DOCUMENTS} from '../sending';

let fakes;

it.each([
  ['an expired document', 'ECDIS', {...course, expiryDate: '2027-01-06'}],
  ['an archived document', 'ECDIS', {...course, archived: true}],
  ['someone else’s document', 'ECDIS', {...course, belongsTo: 'someoneElse'}],
  [
    'a document in another name',
    'ECDIS',
    {...course, holderName: 'Piotr Kowalski'},
  ],
  ['a contract’s evidence', 'Baltic Petrel', aContract()],
])('starts %s unticked', async (_, label, record) => {
  fakes = await openWith([[record, aJpeg()]]);

  expect(control('checkbox', label)).not.toBeChecked();
});

it('unticks a whole category', async () => {
  fakes = await openWith(TWO_DOCUMENTS);

  await tap('All: STCW certificate', 'checkbox');

  expect(await send(fakes, 1)).toMatchObject([
    {name: 'Anna Nowak - Passport.pdf'},
  ]);
});

it('remembers the ticks', async () => {
  fakes = await openWith(TWO_DOCUMENTS);
  await tap('ECDIS', 'checkbox');
  quit();

  await launchOn(fakes);
  await openSending();

  expect(control('checkbox', 'ECDIS')).not.toBeChecked();
});

it('keeps out the renewal of a document that was unticked', async () => {
  const renewal = aDocument({title: 'New ECDIS', renewedId: course.id});
  await launch({
    profile: aProfile({sendTicks: {[course.id]: false}}),
    documents: [{...course, archived: true}, renewal],
    attachments: [anAttachment({documentId: renewal.id})],
  });

  await openSending();

  expect(control('checkbox', 'New ECDIS')).not.toBeChecked();
});
