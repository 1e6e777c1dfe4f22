import AxeBuilder from '@axe-core/playwright';
import { waitForAnimations } from './scenes/scene';
import {
  COLOR_SCHEMES,
  DISPLAY_SIZES,
  testEachScene,
} from './scenes/testEachScene';
import { expect } from './support/test';

testEachScene(
  'has no serious or critical axe finding',
  DISPLAY_SIZES.regular,
  async page => {
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForAnimations(page);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${colorScheme}: ${id}: ${node.html}`),
        );

      expect(findings).toEqual([]);
    }
  },
);

/** Runs in the page. Text that ends in an ellipsis by design, or scrolls sideways, does not count. */
function findClippedText() {
  const clippedTexts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement!;
    let container = element;
    while (getComputedStyle(container).overflowX === 'visible') {
      container = container.parentElement!;
    }
    const { overflowX, textOverflow } = getComputedStyle(container);
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const text = range.getBoundingClientRect();
    const bounds = container.getBoundingClientRect();
    const isExempt =
      overflowX === 'auto' || textOverflow === 'ellipsis' || text.width === 0;
    if (!isExempt && text.right > bounds.right + 1) {
      clippedTexts.push(element.textContent);
    }
  }
  return clippedTexts;
}

testEachScene(
  'clips no text on a small phone at 200% text',
  DISPLAY_SIZES.smallWithLargeText,
  async page => {
    expect(await page.evaluate(findClippedText)).toEqual([]);
  },
);
