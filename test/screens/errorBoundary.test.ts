import {aDocument} from '../builders';
import {control, launch, sees, tap} from '../launch';

describe('a screen that throws', () => {
  let fakes;
  let brokenClock;

  beforeEach(async () => {
    fakes = await launch({documents: [aDocument({title: 'Visa'})]});
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    brokenClock = jest.spyOn(fakes.clock, 'now').mockImplementation(() => {
      throw new RangeError('Broken');
    });
    await tap('Visa');
  });

  it('says so', () => {
    expect(sees('This screen could not be shown')).toBe(true);
  });

  it('is logged', () => {
    expect(fakes.logger.lines).toEqual([
      expect.stringMatching(/^\[render\] RangeError/),
    ]);
  });

  it('shows a way back', async () => {
    await tap('Go back');

    expect(control('button', 'Scan')).toBeVisible();
  });

  it('is shown at a Retry that works', async () => {
    brokenClock.mockRestore();

    await tap('Retry');

    expect(control('heading', 'Visa')).toBeVisible();
  });
});
