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
  const scrolled = [...screen.querySelectorAll('div')].findLast(
    each => getComputedStyle(each).overflowY === 'auto',
  );
  return {
    screen: screen.dataset.screen,
    scrollingShare: (scrolled ?? screen).clientHeight / edges.height,
    brokenWords: texts
      .flatMap(text => [...text.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node =>
        [...node.data.matchAll(/[^ \n/–-]+/g)]
          .filter(({0: word, index}) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return (
              new Set([...range.getClientRects()].map(({top}) => top)).size > 1
            );
          })
          .map(([word]) => word),
      ),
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
      .map(text => `${screen.dataset.screen}: ${text.textContent}`),
  };
};

let preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview?.close());

const LONGEST_SHORT_WORD = 11;

for (const name of [
  'light',
  'small-german',
  'large-text-small-russian',
  'largest-text-small-german',
]) {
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

    it('breaks no figure and no short word across lines', () => {
      assert.deepEqual(
        findings
          .flatMap(({brokenWords}) => brokenWords)
          .filter(word => /\d/.test(word) || word.length <= LONGEST_SHORT_WORD),
        [],
      );
    });

    it('leaves at least a third of its height to what scrolls', () => {
      assert.deepEqual(
        findings
          .filter(({scrollingShare}) => scrollingShare < 1 / 3)
          .map(({screen}) => screen),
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

it('shows seven whole rows of documents on a phone, below a notice', async () => {
  const {phone, control, choose, press, relaunching} = await preview.open();
  await choose('Pro', 'active');
  await choose('Notifications', 'denied');
  await relaunching(press('Load sample career'));
  await phone.getByText('Notifications are off').waitFor();

  const seventh = await phone
    .getByRole('button', {name: /days (left|ago)/})
    .nth(6)
    .boundingBox();

  assert.ok(
    seventh.y + seventh.height <
      (await control('button', 'Scan').boundingBox()).y,
  );
});

it('scrolls the selected chip into view', async () => {
  const {page, control, tap, press, relaunching} = await preview.open();
  await relaunching(press('Load sample career'));
  await control('tab', 'Sea Time').click();
  const chip = control('radio', String(new Date().getFullYear() - 9));
  await chip.click();

  await tap('Earnings for tax');
  await page.waitForTimeout(1500);

  const {x, width} = await chip.boundingBox();
  const share = await control('button', 'Share statement (CSV)').boundingBox();
  assert.ok(x + width <= share.x + share.width);
});
