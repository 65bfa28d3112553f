import { Platform, Share } from 'react-native';
import { shareLink } from '../../src/platform/share-link';

test('a link goes to the share sheet once, in the field that the platform sends', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const url = 'https://rides.example/s/abc';
  expect(await shareLink(url)).toBe('offered');
  expect(share.mock.calls).toEqual([[{ ios: { url }, android: { message: url } }[Platform.OS]]]);
});
