import {editContract} from '../../store/contracts';
import {changeDocument, deleteDocument} from '../../store/documents';
import {aContract, aDocument} from '../builders';
import {storedLogbook} from '../fakes';
import {openTab, tap, type} from '../launch';
import {launchInSync} from '../otherDevice';

let fakes;

const save = async (label, typed) => {
  await type(label, typed);
  await tap('Save');
};

describe('a document’s form, open while the other device changes it,', () => {
  const visa = aDocument({title: 'Visa', expiryDate: '2027-06-30'});

  const stored = () => storedLogbook(fakes).documents[0];

  beforeEach(async () => {
    fakes = await launchInSync({documents: [visa]});
    await tap('Visa');
    await tap('Edit');
  });

  it('saves only what was changed in it', async () => {
    await fakes.receive(changeDocument(visa, {expiryDate: '2032-06-30'}));

    await save('Notes', 'At the agent');

    expect(stored()).toMatchObject({
      expiryDate: '2032-06-30',
      notes: 'At the agent',
    });
  });

  it('writes nothing when nothing was changed in it', async () => {
    await tap('Save');

    expect(stored()).toEqual(visa);
  });

  it('refuses a date that does not fit the one that arrived', async () => {
    await fakes.receive(changeDocument(visa, {expiryDate: '2026-06-30'}));

    await save('Issue date', '1.1.27');

    expect(fakes.dialogs.state.shown[0].message).toMatch(/no longer fit/);
    expect(stored().issueDate).toBeUndefined();
  });

  it('keeps the edit of a document that was deleted there', async () => {
    await fakes.receive(deleteDocument(visa.id));

    await save('Notes', 'At the agent');

    expect(stored()).toMatchObject({deleted: false, notes: 'At the agent'});
  });
});

describe('a contract’s form, open while the other device changes it,', () => {
  const contract = aContract({signOn: '2026-10-01', monthlyWage: 3000});

  const stored = () => storedLogbook(fakes).contracts[0];
  const receive = changes =>
    fakes.receive(
      editContract(contract, changes, {drafts: [], removedAttachmentIds: []}),
    );

  beforeEach(async () => {
    fakes = await launchInSync({contracts: [contract]});
    await openTab('SeaTime');
    await tap('Baltic Petrel');
  });

  it('saves only what was changed in it', async () => {
    await receive({signOff: '2027-01-05'});

    await save('Notes', 'Good ship');

    expect(stored()).toMatchObject({signOff: '2027-01-05', notes: 'Good ship'});
  });

  it('puts a changed wage in place of a total that arrived', async () => {
    await receive({monthlyWage: undefined, totalPay: 9000});

    await save('Monthly wage', '3200');

    expect([stored().monthlyWage, stored().totalPay]).toEqual([
      3200,
      undefined,
    ]);
  });

  it('refuses a planned end before the sign-on that arrived', async () => {
    await receive({signOn: '2027-03-01'});

    await save('Planned end date', '1.2.27');

    expect(stored().plannedEnd).toBeUndefined();
  });
});
