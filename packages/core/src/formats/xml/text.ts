import { decodeHTMLStrict } from 'entities/decode';
import { escapeUTF8 } from 'entities/escape';

/** Null when blank. HTML's named entities are decoded too, since web exporters write them without a definition. */
export function decodeText(encoded: string | undefined): string | null {
  return decodeHTMLStrict(encoded?.replace(/\r\n?/g, '\n') ?? '').trim() || null;
}

/** What XML 1.0 cannot hold even when escaped: most controls, lone surrogates and two non-characters. */
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export function encodeText(text: string): string {
  return escapeUTF8(text.replace(NOT_XML, ''));
}
