import {aDocument, aRule, times} from '../builders';
import {storedLogbook} from '../fakes';
import {alertsOn, goBack, hasControl, launch, sees, tap, type} from '../launch';

const medical = aDocument({title: 'ENG 1', expiryDate: '2027-07-15'});
const archived = {...medical, archived: true};

const others = count => times(count, () => aDocument());

describe('archiving', () => {
  const archive = async () => {
    await tap('ENG 1');
    await tap('Archive');
  };

  it('puts the document into a folded group', async () => {
    await launch({documents: [medical]});

    await archive();
    await goBack();

    expect([
      hasControl('button', 'Archived (1)'),
      hasControl('button', 'ENG 1'),
    ]).toEqual([true, false]);
  });

  it('asks nothing while the free tier could undo it', async () => {
    const fakes = await launch({documents: [medical, ...others(9)]});

    await archive();

    expect(alertsOn(fakes)).toEqual([]);
  });

  it('asks first when over the free limit', async () => {
    const fakes = await launch({documents: [medical, ...others(10)]});
    fakes.dialogs.state.answer = false;

    await archive();

    expect(alertsOn(fakes)).toEqual(['Archive this document?']);
    expect(storedLogbook(fakes).documents[0].archived).toBe(false);
  });
});

describe('an archived document', () => {
  const bringBack = async () => {
    await type('Search', 'ENG 1');
    await tap('ENG 1');
    await tap('Bring back from the archive');
  };

  it('does not count toward the free ten', async () => {
    await launch({documents: [archived, ...others(9)]});

    await tap('Add');

    expect(sees('Add document')).toBe(true);
  });

  it('gets its reminders again when it is brought back', async () => {
    const {notifier} = await launch({
      documents: [archived],
      reminderRules: [aRule({documentId: medical.id})],
    });

    await bringBack();

    expect(notifier.scheduled()).toHaveLength(1);
  });

  it('counts as adding when it is brought back', async () => {
    await launch({documents: [archived, ...others(10)]});

    await bringBack();

    expect(sees('Dittybox Pro')).toBe(true);
  });
});
