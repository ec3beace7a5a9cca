import * as z from 'zod';

/** Raise it when a release can store a record or a field that the previous release cannot parse. */
export const PROTOCOL_VERSION = 2;

export const PROTOCOL_HEADER = 'Rallybook-Protocol';

/** The first release named no version. */
export const protocolSchema = z.int().min(1).default(1);
