import { TRANSLATED } from '@bike/messages/languages';
import { defineConfig } from '@lingui/conf';
import { formatter } from '@lingui/format-po';

export default defineConfig({
  sourceLocale: 'en',
  locales: TRANSLATED,
  // Without places in the code, a catalogue changes only when a text does.
  format: formatter({ explicitIdAsDefault: true, origins: false, printPlaceholdersInComments: false }),
  orderBy: 'messageId',
  catalogs: [
    {
      path: '<rootDir>/packages/messages/locales/{locale}',
      include: ['<rootDir>/apps/*/src/**/*.{ts,tsx}', '<rootDir>/packages/{messages,page}/src/**/*.ts'],
      exclude: ['**/*.d.ts'],
    },
  ],
});
