import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Only a browser may copy the link instead, or do neither. */
export async function shareLink(url: string): Promise<'offered' | 'copied' | 'refused'> {
  // Android sends only the message, and iOS would send both.
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  return 'offered';
}
