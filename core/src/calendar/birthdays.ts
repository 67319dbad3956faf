import { type Day, dayFromParts, utcDate } from './days';

/** Someone born on 29 February has their birthday on the 28th in other years. */
function birthdayIn(year: number, birthDate: string): Day {
  const month = Number(birthDate.slice(5, 7));
  return Math.min(dayFromParts(year, month, Number(birthDate.slice(8))), dayFromParts(year, month + 1, 0));
}

export function ageOn(birthDate: string, day: Day): number {
  const year = utcDate(day).getUTCFullYear();
  return year - Number(birthDate.slice(0, 4)) - (day < birthdayIn(year, birthDate) ? 1 : 0);
}

/** The first birthday on or after a day. */
export function nextBirthday(birthDate: string, day: Day): Day {
  const year = utcDate(day).getUTCFullYear();
  const thisYear = birthdayIn(year, birthDate);
  return thisYear >= day ? thisYear : birthdayIn(year + 1, birthDate);
}
