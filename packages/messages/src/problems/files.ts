import type { FileDetail, FileFault } from '@bike/core/formats/file-error';
import type { FileProblem } from '@bike/logbook/problems';
import { i18n } from '../i18n.ts';
import { word, type Wording } from '../wording.ts';

const FAULTS: Record<FileFault, () => string> = {
  'no-route': () => i18n.t('No route found in file'),
  'too-large': () => i18n.t('The file is too large'),
  empty: () => i18n.t('The file is empty'),
  'cut-off': () => i18n.t('The file is cut off'),
  malformed: () => i18n.t('The file is malformed'),
  encoding: () => i18n.t('This device cannot read the file’s text'),
  'web-page': () => i18n.t('This is a web page, not a route file'),
  'unknown-format': () => i18n.t('This is not a GPX, KML, KMZ, FIT or TCX file'),
  archive: () => i18n.t('This is a ZIP archive, not a single route file'),
};

const DETAILS: Wording<FileDetail> = {
  'over-size': ({ megabytes }) => i18n.t('over {megabytes} MB', { megabytes }),
  'over-rows': ({ rows }) => i18n.t('over {rows, plural, one {# row} other {# rows}}', { rows }),
  'over-points': () => i18n.t('over two million points'),
  'over-cells': () => i18n.t('over eight million cells'),
  'over-packed': () => i18n.t('it is packed too many times over'),
  'undefined-fit-message': ({ offset }) =>
    i18n.t('byte {offset}: a message without a definition', { offset }),
  'no-track-in-zip': () => i18n.t('a ZIP without any of them inside'),
  password: () => i18n.t('it is protected by a password'),
  'unknown-compression': ({ method }) => i18n.t('compression method {method} is not supported', { method }),
  'bad-compression': () => i18n.t('its compressed data is damaged'),
  'bad-checksum': () => i18n.t('it was damaged inside its ZIP'),
  'bad-zip-directory': () => i18n.t('its ZIP directory is damaged'),
  'longer-than-stated': () => i18n.t('it is longer than its ZIP says'),
  'unknown-encoding': ({ encoding }) => i18n.t('the encoding {encoding} is not supported', { encoding }),
  'xml-too-deep': ({ line }) => i18n.t('line {line}: elements are nested too deeply', { line }),
  'xml-after-end': ({ line }) => i18n.t('line {line}: content after the end', { line }),
  'bad-xml': ({ line, parserSays }) => i18n.t('line {line}: {parserSays}', { line, parserSays }),
};

export const files: Wording<FileProblem> = {
  'bad-file': ({ fault, detail }) =>
    detail
      ? i18n.t('{fault} ({detail})', { fault: FAULTS[fault](), detail: word(DETAILS, detail) })
      : FAULTS[fault](),
};
