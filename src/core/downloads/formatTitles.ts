/** “A”; “A” and “B”; “A”, “B” and “C”. */
export function formatTitles(items: readonly { title: string }[]): string {
  const titles = items.map(({ title }) => `“${title}”`);
  const lastTitle = titles.pop() ?? '';
  return titles.length > 0 ? `${titles.join(', ')} and ${lastTitle}` : lastTitle;
}
