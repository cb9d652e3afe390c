const numberFormat = new Intl.NumberFormat('en-US');

/** For nouns with a regular plural: "1 song", "20,000 songs". */
export function formatCount(count: number, singularNoun: string): string {
  return `${numberFormat.format(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
