import {held} from '../test/fakes';
import {createQueue, oneAtATime} from './turns';

it('goes on to the next task after one has failed', async () => {
  const inTurn = createQueue();
  inTurn(() => Promise.reject(new Error('full'))).catch(() => {});

  expect(await inTurn(async () => 'ran')).toBe('ran');
});

it('runs one more pass, however often it was asked during a pass', async () => {
  const {promise, release} = held();
  const pass = jest.fn(() => promise);
  const run = oneAtATime(pass);
  run();
  await Promise.resolve();

  const later = [run(), run(), run()];
  release();
  await Promise.all(later);

  expect(pass).toHaveBeenCalledTimes(2);
});
