/** Keeps a statement of up to 64 values a row under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export function inBatches<Item>(items: readonly Item[], size = ROWS_PER_STATEMENT): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
}
