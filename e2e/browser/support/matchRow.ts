/** Matches the accessible name of a row, which is its title followed by its subtitle. */
export function matchRow(title: string): RegExp {
  return new RegExp(`^${title}`);
}
