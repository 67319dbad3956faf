/** Markup that is safe to put in a page. Only `html` makes it. */
class Markup {
  constructor(readonly source: string) {}
}
export type Html = Markup;

type Part = Html | string | number | null | readonly Part[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (part === null) return '';
  if (typeof part === 'object') return part.map(render).join('');
  return String(part).replace(/[&<>"']/g, (character) => ENTITIES[character] as string);
}

/** A template tag that escapes every value put into it, except other `html`. Lists are joined, and null is nothing. */
export function html(literals: TemplateStringsArray, ...parts: readonly Part[]): Html {
  return new Markup(literals.reduce((page, literal, at) => page + render(parts[at - 1] ?? null) + literal));
}
