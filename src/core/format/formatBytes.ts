const MEGABYTE = 1_000_000;
const MEGABYTES_PER_GIGABYTE = 1000;

/** Uses decimal units, as the storage settings of iOS and Android do: "92 MB", "6.4 GB". */
export function formatBytes(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / MEGABYTE);
  if (megabytes < MEGABYTES_PER_GIGABYTE) return `${megabytes} MB`;
  return `${(megabytes / MEGABYTES_PER_GIGABYTE).toFixed(1)} GB`;
}
