/** HTML templates in which every interpolated string is text. */
export interface Markup {
  readonly html: string;
}

type Content = Markup | Markup[] | string | false | null;

function convertToHtml(content: Content | undefined): string {
  if (!content) return '';
  if (typeof content === 'string')
    return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return Array.isArray(content) ? content.map(convertToHtml).join('') : content.html;
}

/** A template tag. Only the results of other `buildMarkup` templates are inserted without escaping. */
export function buildMarkup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: literals.map((literal, index) => literal + convertToHtml(contents[index])).join('') };
}
