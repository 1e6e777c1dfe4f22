import AxeBuilder from '@axe-core/playwright';
import { waitForAnimations } from './screenStates/screenState';
import {
  COLOR_SCHEMES,
  DISPLAY_SIZES,
  testEachState,
} from './screenStates/testEachState';
import { expect } from './support/test';

testEachState(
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
  const treeWalker = document.createTreeWalker(
    document.body,
    NodeFilter.SHOW_TEXT,
  );
  while (treeWalker.nextNode()) {
    const element = treeWalker.currentNode.parentElement!;
    let container = element;
    while (getComputedStyle(container).overflowX === 'visible') {
      container = container.parentElement!;
    }
    const { overflowX, textOverflow } = getComputedStyle(container);
    const range = document.createRange();
    range.selectNode(treeWalker.currentNode);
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

testEachState(
  'clips no text on a small phone at 200% text',
  DISPLAY_SIZES.smallWithLargeText,
  async page => {
    expect(await page.evaluate(findClippedText)).toEqual([]);
  },
);
