import {held} from '../test/fakes';
import {createQueue, oneAtATime} from './queue';

it('goes on to the next task after one has failed', async () => {
  const enqueue = createQueue();
  enqueue(() => Promise.reject(new Error('full'))).catch(() => {});

  expect(await enqueue(async () => 'ran')).toBe('ran');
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
