import { testEachState } from './screenStates/testEachState';
import { expect } from './support/test';

for (const fontScale of [1, 2]) {
  const size = {
    name: '360',
    viewport: { width: 360, height: 740 },
    fontScale,
  };

  testEachState(
    `has the same layout in Yoga at 360 pt and ${fontScale * 100}% text`,
    size,
    async page => {
      const differences = await page.evaluate(
        `import('/yoga.js').then(module => module.findLayoutDifferences())`,
      );

      expect(differences).toEqual([]);
    },
  );
}
