import { createHash, randomBytes } from 'node:crypto';

export const randomSecret = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** How secrets are stored. It is also PKCE's S256. */
export const hashOf = (secret: string) => createHash('sha256').update(secret).digest('base64url');
