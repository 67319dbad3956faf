import { readdirSync } from 'node:fs';
import { SCREENS } from './support/screens';
import { expect, test } from './support/test';

test('every route file has an address in the list of screens', () => {
  const routes = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace('.tsx', ''));
  expect(Object.keys(SCREENS).sort()).toEqual(routes.sort());
});
