interface PageOptions<Row> {
  pageSize: number;
  listRows(limit: number): Promise<Row[]>;
  getCursor(row: Row): string;
}

/** Reads one row more than `pageSize` to learn whether another page follows. */
export async function loadPage<Row>({ pageSize, listRows, getCursor }: PageOptions<Row>) {
  const candidateRows = await listRows(pageSize + 1);
  const rows = candidateRows.slice(0, pageSize);
  const lastRow = rows.at(-1);
  const hasNextPage = candidateRows.length > pageSize;
  return { rows, nextCursor: hasNextPage && lastRow ? getCursor(lastRow) : null };
}
