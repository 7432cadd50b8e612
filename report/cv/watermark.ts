import {type Html, html} from './html';
import {PAGE_HEIGHT, PAGE_WIDTH} from './sizes';

const ACROSS = [174, 522];
const DOWN = [130, 380, 630, 880];

/** Covers one page. */
export const watermark = (word: string): Html =>
  html`<svg
    xmlns="http://www.w3.org/2000/svg"
    class="watermark"
    width="${PAGE_WIDTH}"
    height="${PAGE_HEIGHT}">
    ${DOWN.map(y =>
      ACROSS.map(
        x =>
          html`<text transform="translate(${x} ${y}) rotate(-28)"
            >${word}</text
          >`,
      ),
    )}
  </svg>`;
