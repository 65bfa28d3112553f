/** Keeps a statement of up to 64 values a row under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, i) =>
    items.slice(i * ROWS_PER_STATEMENT, (i + 1) * ROWS_PER_STATEMENT),
  );
}
