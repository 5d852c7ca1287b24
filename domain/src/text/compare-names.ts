const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders names as people do: "Unit 2" before "Unit 10", whatever the case or accents. */
export function compareNames(a: string, b: string): number {
  return collator.compare(a, b);
}
