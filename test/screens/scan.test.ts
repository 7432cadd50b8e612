import {fireEvent, within} from '@testing-library/react-native';
import {aDocument, anAttachment} from '../builders';
import {filePaths, held, imageOf, storedLogbook} from '../fakes';
import {control, field, happen, launch, shown, tap} from '../launch';
import {photographPage} from '../steps';

const PAGE = [
  'Name: NOWAK ANNA',
  'No. A-1001',
  'Date of birth 14.05.1988',
  'Issued 03.02.2022',
  'Expires 03.02.2027',
];

let fakes;

describe('scanning a new document', () => {
  beforeEach(async () => {
    fakes = await launch();
  });

  it('swaps a date for another on the page with one tap', async () => {
    await photographPage(fakes, PAGE);

    const others = within(
      shown().getByLabelText('Dates on the page: Issue date'),
    );
    await happen(() => fireEvent.press(others.getByText('14 May 1988')));

    expect(control('button', 'Issue date, 14 May 1988')).toBeVisible();
  });

  it('spells the user’s own name as the profile does', async () => {
    await photographPage(fakes, PAGE);

    expect(field('Holder name')).toHaveDisplayValue('Anna Nowak');
  });

  it('keeps only the cropped page and its text', async () => {
    await photographPage(fakes, ['Basic Safety Training', 'No. A-1001']);
    await tap('Use');

    await tap('Save');

    const path = `/app/${storedLogbook(fakes).attachments[0].filePath}`;
    expect([...fakes.files.contents]).toEqual([
      [path, 'cropped photo'],
      [`${path}.txt`, 'Basic Safety Training\nNo. A-1001'],
    ]);
  });

  it('reads a picture from the photo library', async () => {
    fakes.textRecogniser.state.lines = PAGE;
    await tap('Scan');

    await tap('Choose a photo');

    expect(field('Number')).toHaveDisplayValue('A-1001');
  });

  it.each([
    ['finds nothing', () => Promise.resolve([])],
    ['fails', () => Promise.reject(new Error('No model'))],
  ])(
    'says so and still attaches the image when recognition %s',
    async (_how, recognise) => {
      fakes.textRecogniser.recognise = recognise;

      await photographPage(fakes, []);

      expect(
        shown().getByText("Couldn't read text; fill in manually"),
      ).toBeVisible();
      expect(control('button', 'Page 1')).toBeVisible();
    },
  );

  it('links to the settings when the camera is denied', async () => {
    fakes.images.state.camera = 'denied';
    await tap('Scan');

    await tap('Open settings');

    expect(fakes.system.opened).toEqual(['settings']);
  });

  it.each(['denied', 'absent'])(
    'leads to manual entry when the camera is %s',
    async camera => {
      fakes.images.state.camera = camera;
      await tap('Scan');

      await tap('Enter by hand');

      expect(shown().getByText('Add document')).toBeVisible();
    },
  );

  it('turns the camera off in the background', async () => {
    await tap('Scan');

    await happen(fakes.system.goToBackground);

    expect(shown().getByTestId('camera')).toHaveProp('active', false);
  });

  describe('leaves no file behind when cancelled', () => {
    it('at the crop', async () => {
      fakes.images.state.cancelsCrop = true;

      await photographPage(fakes, PAGE);

      expect(filePaths(fakes)).toEqual([]);
    });

    it('while the page is being read', async () => {
      const {promise, release} = held();
      fakes.textRecogniser.recognise = () => promise;
      await photographPage(fakes, PAGE);

      await tap('Cancel');
      await happen(() => release([]));

      expect(filePaths(fakes)).toEqual([]);
    });

    it('at the review', async () => {
      await photographPage(fakes, PAGE);

      await tap('Cancel');

      expect(filePaths(fakes)).toEqual([]);
    });

    it('at the form', async () => {
      await photographPage(fakes, PAGE);
      await tap('Use');

      await tap('Cancel');

      expect(filePaths(fakes)).toEqual([]);
    });
  });
});

describe('the pages of a saved document', () => {
  const visa = aDocument({title: 'US C1/D', number: 'K-1'});
  const page = anAttachment({documentId: visa.id});

  const openDetail = async options => {
    fakes = await launch({documents: [visa], attachments: [page]}, options);
    await tap('US C1/D');
  };

  const failToLoadImage = () =>
    happen(() => fireEvent(shown().getByTestId('page-image'), 'error'));

  it('take one more without changing its values', async () => {
    await openDetail();
    fakes.textRecogniser.state.lines = PAGE;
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

    expect(filePaths(fakes)).toHaveLength(1);
  });

  it('are shared from full screen under the document’s name', async () => {
    await openDetail();
    await tap('Page 1');

    await tap('Share');

    expect(fakes.sharer.shared).toEqual([
      {name: 'US C1 D.jpg', mime: 'image/jpeg', bytes: imageOf(page)},
    ]);
  });

  it('show a placeholder for a missing image', async () => {
    await openDetail();

    await failToLoadImage();

    expect(shown().getByText('Image missing')).toBeVisible();
  });

  it('say that the image is on its way while sync is on', async () => {
    await openDetail({pro: 'active', device: {syncEnabled: true}});

    await failToLoadImage();

    expect(shown().getByText('On its way from iCloud')).toBeVisible();
  });
});
