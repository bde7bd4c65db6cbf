/** On Android, the identity provider's redirect also arrives as a link. It is not a route. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes('://sign-in')) return path;
  return initial ? '/' : null;
}
