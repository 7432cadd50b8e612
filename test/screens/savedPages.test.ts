import {aDocument, aLogbook, anAttachment} from '../builders';
import {createFakes, filePaths, imageOf, storedLogbook} from '../fakes';
import {launch, launchOn, shown, tap} from '../launch';

let fakes;

describe('the pages of a saved document', () => {
  const visa = aDocument({title: 'Crew visa', number: 'K-1'});
  const page = anAttachment({documentId: visa.id});
  const records = {documents: [visa], attachments: [page]};

  const openDetail = async options => {
    fakes = await launch(records, options);
    await tap('Crew visa');
  };

  const openWithoutFile = async options => {
    fakes = createFakes({logbook: aLogbook(records), ...options});
    fakes.files.contents.clear();
    await launchOn(fakes);
    await tap('Crew visa');
  };

  it('take one more without changing its values', async () => {
    await openDetail();
    fakes.textRecogniser.state.lines = ['No. A-1001'];
    await tap('Edit');
    await tap('Add a page');
    await tap('Take photo');

    await tap('Save');

    expect(storedLogbook(fakes)).toMatchObject({
      documents: [{number: 'K-1'}],
      attachments: [page, {documentId: visa.id}],
    });
  });

  it('lose the file of one that is removed', async () => {
    await openDetail();
    await tap('Edit');
    await tap('Remove page 1');

    await tap('Save');

    expect(filePaths(fakes)).toEqual([]);
  });

  it('stay whole when a removal is cancelled', async () => {
    await openDetail();
    await tap('Edit');
    await tap('Remove page 1');

    await tap('Cancel');

    expect(fakes.files.contents.get(`/app/${page.filePath}`)).toBe(
      imageOf(page),
    );
  });

  it('are shared from full screen under the document’s name', async () => {
    await openDetail();
    await tap('Page 1');

    await tap('Share');

    expect(fakes.sharer.shared).toEqual([
      {name: 'Crew visa.jpg', mime: 'image/jpeg', bytes: imageOf(page)},
    ]);
  });

  it('show a placeholder for a missing image', async () => {
    await openWithoutFile();

    expect(shown().getByText('File missing')).toBeVisible();
  });

  it('say that the image is on its way while sync is on', async () => {
    await openWithoutFile({pro: 'active', device: {syncEnabled: true}});

    expect(shown().getByText('On its way from iCloud')).toBeVisible();
  });
});
