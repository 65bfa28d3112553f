// Node parses drizzle-orm's very large package.json again for each import between its modules, which takes most of a
// second in every test file. Those imports name their files in full, so they need no lookup.
import module from 'node:module';

const DRIZZLE_MODULE = /\/node_modules\/drizzle-orm\/.*\.js$/;

// Node has these hooks from 22.15.
module.registerHooks?.({
  resolve: (specifier, context, next) =>
    specifier.startsWith('.') && DRIZZLE_MODULE.test(context.parentURL)
      ? { url: new URL(specifier, context.parentURL).href, format: 'module', shortCircuit: true }
      : next(specifier, context),
});
