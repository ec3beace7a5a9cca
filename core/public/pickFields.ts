type Scalar = string | number | boolean | null | undefined;

type ScalarKey<T> = {
  [Key in keyof T]-?: T[Key] extends Scalar | readonly Scalar[] ? Key : never;
}[keyof T];

/**
 * Copies the defined `keys` of `source`. A key whose value is an object does not compile, since a
 * field added to that object later would become public without being named.
 */
export function pickFields<T, Key extends ScalarKey<T>>(source: T, keys: readonly Key[]) {
  const definedKeys = keys.filter((key) => source[key] !== undefined);
  return Object.fromEntries(definedKeys.map((key) => [key, source[key]])) as Pick<T, Key>;
}
