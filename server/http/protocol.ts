import type { Request } from 'express';
import { PROTOCOL_HEADER, protocolSchema } from '@/core/schemas/protocol';

/** The protocol version that `request` names. A missing or malformed header counts as 1. */
export const getProtocol = (request: Request) =>
  protocolSchema.catch(1).parse(Number(request.get(PROTOCOL_HEADER)));
