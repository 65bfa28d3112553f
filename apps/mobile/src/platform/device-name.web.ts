/** A user agent also names what it imitates, so the first that matches is the true one. */
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = { Android: /Android/, iOS: /iPhone|iPad/, Windows: /Windows/, macOS: /Mac/, Linux: /Linux/ };

const nameIn = (known: Record<string, RegExp>): string | undefined =>
  Object.keys(known).find((name) => known[name].test(navigator.userAgent));

export const deviceName: string | null =
  [nameIn(BROWSERS), nameIn(SYSTEMS)].filter(Boolean).join(', ') || null;
