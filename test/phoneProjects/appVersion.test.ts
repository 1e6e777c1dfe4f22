import { version } from '../../app.json';
import { APP_VERSION } from './projectFiles';

test("the version that Settings shows is package.json's", () => {
  expect(version).toBe(APP_VERSION);
});
