/** The inclusive bounds of all keys that start with `prefix`. Keys are ASCII. */
export function getKeyRange(prefix: string): [lower: string, upper: string] {
  return [prefix, `${prefix}\x7f`];
}
