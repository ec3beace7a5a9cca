// Apart from the schema, so that the spectator pages can import it without zod.

export const MAX_POINTS = 99;
