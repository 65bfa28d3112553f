/** Only a browser has a page to mark. */
export function markPageLanguage(_language: string): void {}
