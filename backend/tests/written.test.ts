import { hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { listed, recordLister } from '../src/services/lists';
import { bytesOf } from '../src/services/written';

const people = (count: number) => Array.from({ length: count }, (_, n) => ({ n, name: `Zoë "${n}" 😀` }));

it.each([0, 1, 100, 101, 5000])(
  'writes a list of %i as JSON.stringify does, with the hash of its bytes',
  async (count) => {
    const items = people(count);
    for (const { json, etag } of [await listed(items), await recordLister((item) => item)(items)]) {
      expect(String(json)).toBe(JSON.stringify({ items }));
      expect(etag).toBe(`W/"${hash('sha1', json, 'base64url')}"`);
    }
  },
);

it('writes again only the records that changed', async () => {
  const shown = [];
  const list = recordLister((item) => (shown.push(item), item));
  const before = people(3);
  const after = before.with(1, { n: 1, name: 'Edited' });
  await list(before);
  expect(JSON.parse(String((await list(after)).json))).toEqual({ items: after });
  expect(shown).toEqual([...before, after[1]]);
});

it('lets other work run while it writes', async () => {
  let ran = false;
  setImmediate(() => (ran = true));
  function* pieces() {
    for (let count = 0; !ran && count < 1e8; count++) yield '';
    yield ran ? 'gave way' : 'kept the event loop';
  }
  expect(String(await bytesOf(pieces()))).toBe('gave way');
});
