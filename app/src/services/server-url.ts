/** Passwords and tokens travel to this address, so the released app takes HTTPS only. */
export function secureServerUrl(configured: string | undefined): string | null {
  const url = configured?.trim().replace(/\/+$/, '');
  return url && /^https:\/\/\S+$/i.test(url) ? url : null;
}
