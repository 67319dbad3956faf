import { expect, it } from 'vitest';
import { byName, displayName, foldName } from './names';

it('matches names whatever their case, accents, apostrophes and spaces', () => {
  expect(foldName('  ZOË   O’Brien ')).toBe("zoe o'brien");
});

it('orders people by the name that the list shows', () => {
  const people = [
    { firstName: 'Finn', lastName: 'Ames' },
    { firstName: 'Élise', lastName: 'Roy' },
    { firstName: 'Robert', preferredName: 'bo', lastName: 'Young' },
  ];
  expect(people.sort(byName).map(displayName)).toEqual(['bo Young', 'Élise Roy', 'Finn Ames']);
});
