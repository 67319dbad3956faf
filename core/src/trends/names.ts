import type { DayRange } from '../attendance/history';
import { invalid, notFound } from '../contract/refusal';
import { type Names, type NamesQuery, NO_KEY } from '../contract/trends';
import { newcomersIn, outcomeOf } from './newcomers';
import { comparedRanges } from './ranges';
import { byFrequency } from './reach';
import type { Scope } from './scope';
import { sliceAt, slicingBy } from './slicings';
import { whoCame } from './turnout';

type Asked = Pick<NamesQuery, 'figure' | 'by' | 'key'>;

/** Those who came in a range; with `by` and `key`, those whom one row of a breakdown counted. */
function cameAs(scope: Scope, range: DayRange, { by, key }: Asked): number[] {
  if (by === undefined) return whoCame(scope, scope.held(range));
  const slicing = slicingBy(by, scope.snapshot);
  const wanted = slicing.slices.findIndex((slice) => String(slice.key ?? NO_KEY) === key);
  if (wanted < 0) throw notFound(by);
  const came = new Uint8Array(scope.counts.length);
  for (const event of scope.held(range)) {
    event.roll.seats.forEach((seat, position) => {
      if (sliceAt(slicing, event, position) === wanted) came[seat] = 1;
    });
  }
  return scope.seatsWhere((seat) => came[seat] === 1);
}

/** Came in the period before, and not in the range. Moving up a grade or changing school is not stopping. */
function stopped(scope: Scope, range: DayRange, asked: Asked): number[] {
  const compared = comparedRanges(range, scope.today);
  if (!compared) return [];
  const stillCome = new Set(
    asked.by === 'series' ? cameAs(scope, range, asked) : whoCame(scope, scope.held(range)),
  );
  return cameAs(scope, compared.previous, asked).filter((seat) => !stillCome.has(seat));
}

function seatsBehind(scope: Scope, range: DayRange, asked: Asked): number[] {
  const { figure } = asked;
  if (figure === 'came') return cameAs(scope, range, asked);
  if (figure === 'stopped') return stopped(scope, range, asked);
  if (asked.by !== undefined) throw invalid('Only “came” and “stopped” can be broken down', 'by');
  if (figure === 'once' || figure === 'sometimes' || figure === 'mostWeeks')
    return byFrequency(scope, range)[figure];
  return newcomersIn(scope, range).filter((seat) => figure === 'new' || outcomeOf(scope, seat) === figure);
}

/** The students behind one figure of a range, in name order. */
export function namesBehind(scope: Scope, range: DayRange, asked: Asked): Names {
  if ((asked.by === undefined) !== (asked.key === undefined))
    throw invalid('Give “by” and “key” together', asked.by === undefined ? 'by' : 'key');
  return scope.namesOf(seatsBehind(scope, range, asked));
}
