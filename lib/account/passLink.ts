/** The secret is in the fragment, which reaches neither a server's log nor a referrer. */
export const passLink = (serverUrl: string | null, secret: string) =>
  `${serverUrl}/app/pass#${secret}`;

export const passLinkForApp = (secret: string) => `rallybook://pass#${secret}`;
