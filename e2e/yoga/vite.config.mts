import { defineConfig } from 'vite';

/** Bundles the comparison with Yoga as one module, which a test imports into the page. */
export default defineConfig({
  root: import.meta.dirname,
  build: {
    emptyOutDir: false,
    lib: {
      entry: 'findLayoutDifferences.ts',
      formats: ['es'],
      fileName: () => 'yoga.js',
    },
  },
});
