import { defineConfig } from '@lingui/conf';

export default defineConfig({
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [
    {
      path: '<rootDir>/packages/messages/generated/{locale}',
      include: ['<rootDir>/apps/*/src/**/*.{ts,tsx}', '<rootDir>/packages/messages/src/**/*.ts'],
      exclude: ['**/*.d.ts'],
    },
  ],
});
