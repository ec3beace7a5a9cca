/** Fills each `%{name}` in one pass, so a team named "%{score}" stays as typed. */
export const fillPlaceholders = (message: string, values: Record<string, unknown> = {}) =>
  message.replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]));
