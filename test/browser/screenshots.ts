// Saves every screen in every setup, or in the named ones, under build/screenshots.
import {startPreview} from '../../scripts/preview';
import {openSetup, SETUPS} from './setups';
import {tourEveryScreen} from './tour';

const TALLEST = 2400;

/** Makes the phone as tall as what it scrolls, so that one picture shows it all. */
const unroll = (phone, tallest) => {
  const scrollers = [...phone.querySelectorAll('[data-screen] div')].filter(
    element =>
      element.checkVisibility({visibilityProperty: true}) &&
      getComputedStyle(element).overflowY === 'auto',
  );
  const hidden = Math.max(
    0,
    ...scrollers.map(each => each.scrollHeight - each.clientHeight),
  );
  scrollers.forEach(each => (each.scrollTop = 0));
  phone.dataset.style = phone.style.cssText;
  phone.style.cssText += `max-height: none; height: ${Math.min(
    tallest,
    phone.clientHeight + hidden,
  )}px`;
};

const main = async () => {
  const named = process.argv.slice(2);
  const preview = await startPreview();
  try {
    for (const name of named.length > 0 ? named : Object.keys(SETUPS)) {
      const tab = await openSetup(preview, SETUPS[name]);
      await tourEveryScreen(tab, SETUPS[name].language, async screen => {
        await tab.page.waitForTimeout(300);
        await tab.phone.screenshot({
          path: `build/screenshots/${name}/${screen}.png`,
        });
        await tab.phone.evaluate(unroll, TALLEST);
        await tab.phone.screenshot({
          path: `build/screenshots/${name}/whole/${screen}.png`,
        });
        await tab.phone.evaluate(
          phone => (phone.style.cssText = phone.dataset.style),
        );
      });
    }
  } finally {
    await preview.close();
  }
};

main();
