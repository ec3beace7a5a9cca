import { escape } from 'html-escaper';

/** Markup that `html` made, and so is safe to nest. */
export type Html = { readonly markup: string };

export type Content = Html | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (typeof content === 'string') return escape(content);
  if (typeof content === 'number') return String(content);
  if (!content) return '';
  return 'markup' in content ? content.markup : content.map(render).join('');
}

/** The only way to make a report's markup. Every value is escaped, so what people type stays text. */
export const html = (pieces: TemplateStringsArray, ...values: Content[]): Html => ({
  markup: pieces.reduce((markup, piece, index) => markup + render(values[index - 1]) + piece),
});
