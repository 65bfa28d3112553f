import { escapeUTF8 } from 'entities/escape';

/** Text that is HTML already. */
export interface Markup {
  readonly markup: string;
}

type Part = Markup | string | number | false | null | undefined | readonly Part[];

function written(part: Part): string {
  if (part === false || part == null) return '';
  if (typeof part !== 'object') return escapeUTF8(String(part));
  return 'markup' in part ? part.markup : part.map(written).join('');
}

/** Every value is escaped, for text and for a quoted attribute alike, unless it came from here. */
export function html(texts: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: texts.map((text, i) => text.replace(/\s+/g, ' ') + written(parts[i])).join('') };
}

/** Only for this package's own code: a browser does not unescape what these elements hold. */
export const ownCode = (element: 'script' | 'style', code: string): Markup => ({
  markup: `<${element}>${code}</${element}>`,
});
