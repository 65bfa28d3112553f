/** Announced with every change to an import's state or report. */
export const BULK_IMPORT_TOPIC = 'bulk-import';
