/** For screen readers, hyphenation and the choice of Japanese glyphs. */
export function markPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
