import { offer } from './web-share';

/** Web Share where the browser has it, else the clipboard. Both are refused some seconds after the tap. */
export async function shareLink(url: string): Promise<'offered' | 'copied' | 'refused'> {
  if (await offer({ url })) return 'offered';
  try {
    await navigator.clipboard.writeText(url);
    return 'copied';
  } catch {
    return 'refused';
  }
}
