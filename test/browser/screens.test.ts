import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {after, before, describe, it} from 'node:test';
import {startPreview} from '../../scripts/preview';
import {openSetup, SETUPS} from './setups';
import {tourEveryScreen} from './tour';

const CONTROLS = '[tabindex="0"], button, input, textarea, [role=progressbar]';

/** Runs in the browser, on the screen that is in view. */
const inspect = (screen, controls) => {
  const edges = screen.getBoundingClientRect();
  const sideScrollers = [...screen.querySelectorAll('div')].filter(
    each => getComputedStyle(each).overflowX === 'auto',
  );
  const texts = [
    ...screen.querySelectorAll('[dir=auto]:not(input, textarea)'),
  ].filter(text => !sideScrollers.some(each => each.contains(text)));
  return {
    screen: screen.dataset.screen,
    unlabelled: [...screen.querySelectorAll(controls)]
      .filter(
        control => !control.ariaLabel && !control.closest('[aria-hidden=true]'),
      )
      .map(control => control.outerHTML),
    clipped: texts
      .filter(text => {
        const {left, right} = text.getBoundingClientRect();
        return (
          left < edges.left ||
          right > edges.right ||
          text.scrollWidth > text.clientWidth + 1
        );
      })
      .map(text => text.textContent),
  };
};

let preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview?.close());

for (const name of ['light', 'small-german', 'large-text-small-russian']) {
  describe(`every screen, ${name}`, () => {
    const findings = [];

    before(async () => {
      const tab = await openSetup(preview, SETUPS[name]);
      await tourEveryScreen(tab, SETUPS[name].language, async () => {
        findings.push(
          await tab.phone
            .locator('[data-screen]:visible')
            .evaluate(inspect, CONTROLS),
        );
      });
    });

    it('is visited', () => {
      const visited = findings.map(({screen}) => screen.toLowerCase());

      assert.deepEqual(
        readdirSync('views').filter(
          folder => !visited.includes(folder.replaceAll('-', '')),
        ),
        [],
      );
    });

    it('has a label on every control', () => {
      assert.deepEqual(
        findings.flatMap(({unlabelled}) => unlabelled),
        [],
      );
    });

    it('has no text that is clipped or off the screen', () => {
      assert.deepEqual(
        findings.flatMap(({clipped}) => clipped),
        [],
      );
    });
  });
}
