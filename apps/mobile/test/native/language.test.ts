jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));

test('on an engine without plural rules, counts have their plural, in the digits of the region', async () => {
  for (const absent of ['PluralRules', 'Locale']) Reflect.deleteProperty(Intl, absent);
  await import('../../src/state/language');
  const { countOf } = await import('../../src/screens/media/wording');
  const { ordinal } = await import('../../src/screens/follow/wording');
  const shots = [...Array(1200).fill({ kind: 'photo' }), { kind: 'video' }];
  expect(countOf(shots)).toBe('1.200 photos and 1 video');
  expect([1, 12, 23].map(ordinal)).toEqual(['1st', '12th', '23rd']);
});
