import { formatYesNo } from '../Form/formatValue';
import { isEmptyValue } from '../Form/values';

const HTML_PATTERN = /<(br|p|div|table|html)\b[^>]*>|<\/\w+>/i;
const ENTITIES = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
};

/** Returns the text of a KML description. ArcGIS exports a feature's attributes as a table in it. */
const convertHtmlToText = html =>
  html
    .replace(/<(head|script|style)\b[^]*?<\/\1>/gi, '')
    .replace(/\s+/g, ' ')
    .replace(/<\/t[dh]> ?<td[^>]*>/gi, ': ')
    .replace(/<(br|\/tr|\/p|\/div|\/li|\/h\d)\b[^>]*>/gi, '\n')
    .replace(/<[/!?]?[a-z-][^>]*>/gi, '')
    .replace(/&#(\d{1,6});/g, (_, code) => String.fromCodePoint(code))
    .replace(/&(amp|lt|gt|quot|apos|nbsp);/g, (_, name) => ENTITIES[name])
    .replace(/\s*\n\s*/g, '\n');

const formatAttribute = value => {
  if (typeof value === 'boolean') {
    return formatYesNo(value);
  }
  const text =
    typeof value === 'object' ? JSON.stringify(value) : String(value);
  return (HTML_PATTERN.test(text) ? convertHtmlToText(text) : text).trim();
};

/** Returns a feature's filled properties as [{ name, text }]. */
export const listAttributes = properties =>
  Object.entries(properties)
    .filter(([, value]) => !isEmptyValue(value))
    .map(([name, value]) => ({ name, text: formatAttribute(value) }));
