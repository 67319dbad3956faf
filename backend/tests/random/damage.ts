import fc, { type Arbitrary } from 'fast-check';
import { Client } from '../../testing/client';
import { BAD_DATES, ODD_TEXT, PROTOTYPE_NAMES, seenId } from './values';

const wrongValue = fc.oneof(
  fc.constantFrom(
    ...ODD_TEXT,
    'x'.repeat(5001),
    'Mars/Olympus',
    '+24:00',
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.constantFrom(...BAD_DATES, ...BAD_DATES.map((day) => `${day}T00:00:00Z`), '2026-10-14T23:59:60Z'),
  fc.constantFrom(0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, -1e308, 5e-324),
  fc.constantFrom(null, undefined, true, [], [[]], [null], {}, { length: 1e9 }),
  seenId,
);

type Place = [holder: object, key: string];
const placesIn = (holder: object): Place[] =>
  Object.entries(holder).flatMap(([key, value]) => [
    [holder, key] as Place,
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ]);

/** The same value but for one place in it, which is changed, or gets a neighbour named after part of every object. */
export function withOneFault<Value extends object>(valid: Arbitrary<Value>): Arbitrary<Value> {
  return fc
    .tuple(
      valid,
      fc.nat(),
      wrongValue,
      fc.option(fc.constantFrom(...PROTOTYPE_NAMES), { freq: 2 }),
      fc.nat(2),
    )
    .map(([value, at, wrong, prototypeName, chance]) => {
      const copy = structuredClone(value);
      const places = placesIn(copy);
      const [holder, key] = places[at % places.length] ?? [copy, 'extra'];
      const name = (chance === 0 && prototypeName) || key;
      Object.defineProperty(holder, name, { value: wrong, enumerable: true });
      return copy;
    });
}

interface Wire {
  path: string;
  content: Buffer;
  headers: Record<string, string>;
}
type Damage = (wire: Wire, at: number) => Partial<Wire>;

const withQuery = (path: string, more: string) => ({ path: path + (path.includes('?') ? '&' : '?') + more });
const edited = (content: Buffer, edit: (text: string) => string) => ({
  content: Buffer.from(edit(content.toString('latin1')), 'latin1'),
});
const header =
  (name: string, ...values: string[]): Damage =>
  ({ headers }, at) => ({
    headers: { ...headers, [name]: values[at % values.length] },
  });

/** What can go wrong with a request once it is encoded. */
export const DAMAGE = {
  'cut short': ({ content }, at) => ({ content: content.subarray(0, at % (content.length + 1)) }),
  'one wrong byte': ({ content }, at) => ({
    content: content.map((byte, index) => (index === at % content.length ? at : byte)) as Buffer,
  }),
  'sent twice over': ({ content }) => ({ content: Buffer.concat([content, content]) }),
  'no object': (_, at) => ({
    content: Buffer.from(
      ['null', '[]', '"text"', '7', '\ufeff{}', '['.repeat(20_000) + ']'.repeat(20_000)][at % 6],
    ),
  }),
  'an endless number': ({ content }) => edited(content, (text) => text.replace(/":\d+/, '":1e999')),
  'a part without a name': ({ content }) => edited(content, (text) => text.replace(/ name="\w+"/, '')),
  'a file sent as a field': ({ content }) =>
    edited(content, (text) => text.replace(/; filename=".*\r\n.*/, '')),
  'a field sent as JSON': ({ content }) =>
    edited(content, (text) => text.replace(/name="\w+"\r\n/, '$&Content-Type: application/json\r\n')),
  'repeated query keys': ({ path }) => withQuery(path, path.split('?')[1] ?? 'weeks=4&weeks=4'),
  'odd query keys': ({ path }, at) =>
    withQuery(path, `${PROTOTYPE_NAMES[at % PROTOTYPE_NAMES.length]}=1&from[a]=%00&=&%ff`),
  'a broken address': ({ path }, at) => ({
    path: path + ['%', '%00', '%ed%a0%80', '/', 'x'.repeat(300)][at % 5],
  }),
  'another content type': header(
    'content-type',
    'text/plain',
    'application/json',
    'application/json; charset=utf-16',
    'multipart/form-data',
    'multipart/form-data; boundary=',
    ';',
  ),
  'an odd retry key': header('idempotency-key', 'same', '', 'k'.repeat(201), '\xff\xfe', '__proto__'),
  'an odd token': header('authorization', 'Bearer', 'Bearer a.b.c', 'Bearer e30.e30.', 'Basic \xff'),
  'a false encoding': header('content-encoding', 'gzip', 'nonsense'),
  'an odd wish for encodings': header('accept-encoding', 'identity;q=0', 'constructor', ',;q='),
} satisfies Record<string, Damage>;

/** Sends as `who` does, with one kind of damage done to each request. */
export class DamagingClient extends Client {
  constructor(
    who: Client,
    private readonly damage: [name: keyof typeof DAMAGE, at: number],
  ) {
    super(who.url, who.accessToken);
  }

  override raw<Body>(method: string, path: string, content: Buffer | string = '', headers = {}) {
    const whole = { path, content: Buffer.from(content), headers };
    const wire = { ...whole, ...DAMAGE[this.damage[0]](whole, this.damage[1]) };
    return super.raw<Body>(method, wire.path, wire.content, wire.headers);
  }
}
