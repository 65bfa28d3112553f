/** An object is at `${paths.objects}/${key}`. Keys need no escaping. */
export const paths = {
  health: '/health',
  requestCode: '/auth/request-code',
  verifyCode: '/auth/verify-code',
  refresh: '/auth/refresh',
  signOut: '/auth/sign-out',
  account: '/auth/account',
  devices: '/auth/devices',
  encryption: '/cloud/encryption',
  usage: '/cloud/usage',
  objects: '/cloud/objects',
  links: '/cloud/links',
  /** A link's page is at `${paths.shared}/${id}`. */
  shared: '/s',
} as const;
