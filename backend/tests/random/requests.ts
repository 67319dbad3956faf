import { paramNames, type Route } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import fc, { type Arbitrary } from 'fast-check';
import { ACCESS, type Sample } from '../accessTable';
import { DAMAGE, withOneFault } from './damage';
import { csvFile } from './files';
import { mostly, objectFor, seenId } from './values';

export interface RandomRequest {
  route: string;
  sample: Sample;
  by: 'admin' | 'volunteer';
  damage?: [name: keyof typeof DAMAGE, at: number];
}

/** An address holds only well-formed text. */
const asText = (part: object) =>
  Object.fromEntries(
    Object.entries(part).map(([key, value]) => [
      key,
      Buffer.from(
        Array.isArray(value) && key === 'fields'
          ? value.join()
          : typeof value === 'string'
            ? value
            : (JSON.stringify(value) ?? ''),
      ).toString(),
    ]),
  );

function partsOf(name: string): Record<string, Arbitrary<object>> {
  const { params, query, body, upload }: Route = routes[name];
  // A route that has no example yet is still tried, from its schemas alone.
  const example = ACCESS[name]?.[1] ?? {};
  const ids = paramNames(routes[name]).map((key) => [
    key,
    fc.oneof({ weight: 7, arbitrary: fc.constant(example.params?.[key] ?? '$student') }, seenId),
  ]);
  const bytes =
    upload?.field === 'file'
      ? csvFile(name === 'imports.attendance' ? 'attendance' : 'roster')
      : fc.constant(example.file?.bytes);
  return {
    params: params ? objectFor(params, example.params) : fc.record(Object.fromEntries(ids)),
    ...(query && { query: objectFor(query, example.query) }),
    ...(body && { body: objectFor(body, example.body) }),
    ...(upload && { file: fc.record({ name: fc.constant('upload'), bytes }) }),
  };
}

/** Requests for a route: three in five as its schemas describe them, one with a wrong value, and one damaged on its way. */
export function requestsFor(route: string): Arbitrary<RandomRequest> {
  const parts = partsOf(route);
  const valid = fc.record(parts);
  const faulty = fc.oneof(
    ...Object.keys(parts)
      .filter((part) => part !== 'file')
      .map((part) => ({
        weight: part === 'body' ? 4 : 1,
        arbitrary: fc.record({ ...parts, [part]: withOneFault(parts[part]) }),
      })),
  );
  const damage = fc.tuple(fc.constantFrom(...Object.keys(DAMAGE)), fc.nat(1e6));
  const by = mostly(
    fc.constant('admin'),
    fc.constant(routes[route].access === 'admin' ? 'admin' : 'volunteer'),
  );
  return fc
    .oneof(
      { weight: 3, arbitrary: fc.record({ by, sample: valid }) },
      fc.record({ by, sample: faulty }),
      fc.record({ by, sample: valid, damage }),
    )
    .map(({ sample, ...rest }) => ({
      ...rest,
      route,
      sample: { ...sample, params: asText(sample.params), query: asText(sample.query ?? {}) },
    })) as Arbitrary<RandomRequest>;
}
