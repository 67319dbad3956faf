import type { ImportReview, Problem } from '../contract/imports';
import { inFigures } from '../contract/limits';
import { IMPORT_LIMITS } from './limits';

/** A list that only counts what comes after its limit: a grid read the wrong way has a problem in every cell. */
class Listing {
  constructor(
    private readonly items: Problem[] = [],
    private more = 0,
  ) {}

  push(item: Problem): void {
    if (this.items.length < IMPORT_LIMITS.listed) this.items.push(item);
    else this.more++;
  }

  copy(): Listing {
    return new Listing([...this.items], this.more);
  }

  byRow(): Problem[] {
    return this.items.sort((a, b) => a.row - b.row);
  }

  /** A sentence about those that are not listed, if any. */
  rest(what: string): string[] {
    const [listed, more] = [this.items.length, this.more].map(inFigures);
    return this.more > 0 ? [`Only the first ${listed} ${what} are listed, and not ${more} more.`] : [];
  }
}

/** Everything that did not go in as written. */
export class Findings {
  constructor(
    /** Rows and cells that someone should look at. */
    readonly problems = new Listing(),
    /** Rows that are not imported by design, such as totals. */
    readonly passedOver = new Listing(),
    /** About the file as a whole. */
    readonly notes = new Set<string>(),
  ) {}

  copy(): Findings {
    return new Findings(this.problems.copy(), this.passedOver.copy(), new Set(this.notes));
  }

  leaveOut(row: number, reason: string, column?: string): void {
    this.problems.push({ row, column, message: `Left out: ${reason}`, leftOut: true });
  }

  review(): Pick<ImportReview, 'problems' | 'passedOver' | 'notes'> {
    const { problems, passedOver, notes } = this;
    return {
      problems: problems.byRow(),
      passedOver: passedOver.byRow(),
      notes: [...problems.rest('problems'), ...passedOver.rest('rows that were passed over'), ...notes],
    };
  }
}
