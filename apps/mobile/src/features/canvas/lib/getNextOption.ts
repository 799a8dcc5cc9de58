/** Returns the option after `current`, wrapping around. */
export function getNextOption<Option>(options: readonly [Option, ...Option[]], current: Option): Option {
  return options[options.indexOf(current) + 1] ?? options[0];
}
