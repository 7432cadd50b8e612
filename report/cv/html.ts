/** Markup that is safe to insert. Only the `html` tag makes it from user text. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | undefined | Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const entityOf = (character: string): string => ENTITIES[character];

const SPECIAL_CHARACTERS = /[&<>"']/g;

const markupOf = (content: Content): string => {
  if (content instanceof Html) {
    return content.markup;
  }
  if (Array.isArray(content)) {
    return content.map(markupOf).join('');
  }
  if (content === false || content === undefined) {
    return '';
  }
  return String(content).replace(SPECIAL_CHARACTERS, entityOf);
};

/** The one place where text is escaped: every inserted value, unless it is Html. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Html =>
  new Html(
    parts.reduce(
      (markup, part, index) => markup + markupOf(values[index - 1]) + part,
    ),
  );
