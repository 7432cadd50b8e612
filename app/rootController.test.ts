import {aLogbook} from '../test/builders';
import {held} from '../test/fakes';
import {openStore, settle} from '../test/openStore';
import {createRootController} from './rootController';

let app;
let navigator;
let controller;

beforeEach(async () => {
  app = await openStore({logbook: aLogbook()});
  navigator = {showTabs: jest.fn(), setLocked: jest.fn()};
  controller = createRootController(app.store, navigator, app.logger);
});

describe.each(['showTabs', 'setLocked'])(
  'when %s was never answered, the next launch',
  command => {
    beforeEach(async () => {
      navigator[command].mockReturnValueOnce(held().promise);
      controller.start();
      await settle();
    });

    it('shows the tabs', async () => {
      controller.start();
      await settle();

      expect(navigator.showTabs).toHaveBeenCalledTimes(2);
    });

    it('runs a command that has waited', async () => {
      const openDocument = jest.fn(async () => {});
      controller.whenReady(openDocument);

      controller.start();
      await settle();

      expect(openDocument).toHaveBeenCalledTimes(1);
    });
  },
);

it('runs a command after one that never answers', async () => {
  await controller.start();
  controller.whenReady(() => held().promise);
  await settle();
  const next = jest.fn(async () => {});

  controller.whenReady(next);
  await settle();

  expect(next).toHaveBeenCalledTimes(1);
});

it('logs a command that fails', async () => {
  await controller.start();

  controller.whenReady(() => Promise.reject(new RangeError()));
  await settle();

  expect(app.logger.lines).toEqual([
    expect.stringMatching(/^\[navigation\] RangeError/),
  ]);
});
