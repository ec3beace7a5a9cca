/**
 * A pass's link has the web build's base, and its secret in the fragment. The router keeps the
 * fragment of a plain path, but drops that of a `rallybook://` address.
 */
export const redirectSystemPath = ({ path }: { path: string }) =>
  /\/pass#.+$/.exec(path)?.[0] ?? path;
