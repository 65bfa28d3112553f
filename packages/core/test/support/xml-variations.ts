// Other ways to write the same XML document.

const TAG = /<(\/?)([\w:.-]+)((?:\s+[\w:.-]+=(?:"[^"]*"|'[^']*'))*)\s*(\/?)>/g;
const SECTION = /(<!\[CDATA\[[^]*?]]>|<!--[^]*?-->)/;

const outsideSections = (change) => (xml) =>
  xml
    .split(SECTION)
    .map((part, i) => (i % 2 ? part : change(part)))
    .join('');
const replacing = (pattern, replacement) => outsideSections((xml) => xml.replace(pattern, replacement));
const withAttributes = (change) =>
  replacing(TAG, (_, slash, name, attributes, end) => {
    const each = attributes.match(/[\w:.-]+=(?:"[^"]*"|'[^']*')/g) ?? [];
    return `<${slash}${[name, ...change(each)].join(' ')}${end}>`;
  });
const everyThird = (pattern, change) => (xml) => {
  let count = 0;
  return replacing(pattern, (...match) => (++count % 3 ? match[0] : change(...match)))(xml);
};

/** They may be combined, in this order. */
export const XML_VARIATIONS = {
  'attributes reversed': withAttributes((each) => each.reverse()),
  'single quotes': withAttributes((each) => each.map((one) => one.replace(/"([^'"]*)"$/, "'$1'"))),
  'a prefix on every element': replacing(/<(\/?)([\w.-]+[\s/>])/g, '<$1p:$2'),
  'empty elements with end tags': replacing(/<([\w:.-]+)([^<>]*)\/>/g, '<$1$2></$1>'),
  'spaces around equals signs': withAttributes((each) => each.map((one) => one.replace('=', ' = '))),
  'no indentation': replacing(/>\s+</g, '><'),
  'values on lines of their own': replacing(/>([^<\s][^<]*)<\//g, '>\n\t$1\n</'),
  'values with character references': everyThird(
    />(\s*)(\d)/g,
    (_, space, digit) => `>${space}&#x3${digit};`,
  ),
  'values in CDATA': everyThird(/>([^<&]*[^<&\s][^<&]*)<\//g, (_, text) => `><![CDATA[${text}]]></`),
  'line breaks in tags': everyThird(/<\/?[\w:.-]+(?=[\s>])/g, (start) => `${start}\n`),
  'processing instructions': everyThird(/<\/(?=\w)/g, (start) => `<?note a > b ?>${start}`),
  comments: everyThird(/<(?=[\w/])/g, (start) => `<!-- it's <trkpt lat="1" lon="1"/> -->${start}`),
  'a document type': (xml) => xml.replace(/^(\s*<\?xml[^>]*>)?/, '$1<!DOCTYPE a [<!ELEMENT a ANY>]>'),
  'blank lines first': (xml) => `\n \n${xml}`,
  'Windows line ends': (xml) => xml.replace(/\r?\n/g, '\r\n'),
  'old Mac line ends': (xml) => xml.replace(/\r?\n/g, '\r'),
};

const declaring = (xml, encoding) =>
  xml.replace(/^(\s*)(<\?xml[^>]*>)?/, `$1<?xml version='1.0' encoding='${encoding}'?>`);

export const XML_ENCODINGS = {
  'UTF-8': (xml) => Buffer.from(declaring(xml, 'utf-8')),
  'UTF-8 with a mark': (xml) => Buffer.from(`\ufeff${declaring(xml, 'utf-8')}`),
  'UTF-8 that claims to be UTF-16': (xml) => Buffer.from(declaring(xml, 'utf-16')),
  'UTF-16 LE': (xml) => Buffer.from(`\ufeff${declaring(xml, 'UTF-16')}`, 'utf16le'),
  'UTF-16 BE without a mark': (xml) => Buffer.from(declaring(xml.trim(), 'UTF-16'), 'utf16le').swap16(),
  'Latin-1': (xml) => Buffer.from(declaring(xml, 'ISO-8859-1'), 'latin1'),
};
