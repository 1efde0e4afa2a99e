class Markup {
  constructor(text) {
    this.text = text;
  }
}

function escaped(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(escaped).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template in which every value is escaped, unless it is such a template itself. `text` holds the result. */
export const markup = (strings, ...values) =>
  new Markup(strings.reduce((text, string, index) => text + escaped(values[index - 1]) + string));

/** Any text as a CSS string that can end neither itself nor its style element. */
export const cssString = text =>
  new Markup(`"${text.replace(/[^\p{L}\d]/gu, character => `\\${character.codePointAt(0).toString(16)} `)}"`);

export const paragraph = (text, style) => Boolean(text) && markup`<p class="${style}">${text}</p>`;
export const named = (title, subtitle) => markup`<b>${title}</b>${subtitle && ` · ${subtitle}`}`;
