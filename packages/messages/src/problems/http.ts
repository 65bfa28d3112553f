import type { HttpProblem } from '@bike/logbook/http/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const http: Wording<HttpProblem> = {
  'http-unreachable': () => i18n.t('Can’t reach this address'),
  'http-blocked': () => i18n.t('The site blocks this download'),
  'http-broken-off': () => i18n.t('The download broke off'),
};
