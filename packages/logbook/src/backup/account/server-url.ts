import { RiderError } from '../../errors.ts';

/** Loopback, the private IPv4 ranges, and names that only a home network resolves. */
const LOCAL_HOST =
  /^(localhost|\[::1\]|.+\.(local|localhost)|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** The address that a rider typed, without a closing slash. HTTPS is assumed, and required unless it is local. */
export function parseServerUrl(typed: string): string {
  const text = typed.trim();
  const hasScheme = text.includes('://');
  const url = urlOf(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.search || /\s/.test(text)) {
    throw new RiderError({ code: 'bad-server-url' });
  }
  const isLocal = LOCAL_HOST.test(url.hostname);
  if (url.protocol === 'http:' && !isLocal) {
    throw new RiderError({ code: 'insecure-server-url' });
  }
  const protocol = !hasScheme && isLocal && url.port ? 'http:' : url.protocol;
  return `${protocol}//${url.host}${url.pathname.replace(/\/+$/, '')}`;
}

function urlOf(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
