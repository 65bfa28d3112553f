/**
 * The locale with the Gregorian calendar in place of its own, such as the Persian or the Thai. It has to be in the
 * tag: on iOS, Hermes hands the `calendar` option to NSCalendar, which does not know the name "gregory".
 */
export function withGregorianCalendar(locale: string): string {
  const [withoutPrivateUse] = locale.split('-x-');
  const [language, keywords] = withoutPrivateUse.split('-u-');
  const otherKeywords = keywords ? `-${keywords}`.replace(/-ca(-\w{3,8})+/, '') : '';
  return `${language}-u-ca-gregory${otherKeywords}`;
}
