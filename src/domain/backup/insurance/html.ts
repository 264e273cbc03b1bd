/** Markup that is safe to embed as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | readonly Html[] | false;

function toMarkup(value: HtmlValue): string {
  if (value === false) return '';
  if (typeof value !== 'object')
    return String(value).replace(/[&<>"']/g, (match) => `&#${match.charCodeAt(0)};`);
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** Template tag that escapes every interpolated string. `false` renders nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index] ?? false)).join('') };
}
