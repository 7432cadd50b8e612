import {fireEvent, within} from '@testing-library/react-native';
import {filePaths, held, storedLogbook} from '../fakes';
import {control, field, happen, launch, shown, stayAway, tap} from '../launch';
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

    expect(field('Issue date')).toHaveDisplayValue('14 May 1988');
  });

  it('spells the user’s own name as the profile does', async () => {
    await photographPage(fakes, PAGE);

    expect(field('Holder name')).toHaveDisplayValue('Anna Nowak');
  });

  it('keeps only the cropped page, its text and its thumbnail', async () => {
    await photographPage(fakes, ['Basic Safety Training', 'No. A-1001']);
    await tap('Use');

    await tap('Save');

    const path = `/app/${storedLogbook(fakes).attachments[0].filePath}`;
    expect(Object.fromEntries(fakes.files.contents)).toEqual({
      [path]: expect.stringContaining('cropped photo'),
      [`${path}.txt`]: 'Basic Safety Training\nNo. A-1001',
      [`${path}.0-thumbnail.jpg`]: expect.any(String),
    });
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

  it('starts the camera once it is allowed in the settings', async () => {
    fakes.images.state.camera = 'denied';
    await tap('Scan');

    fakes.images.state.camera = 'granted';
    await stayAway(fakes, 0);

    expect(control('button', 'Take photo')).toBeVisible();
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
