function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** A position or a track length: "4:08", "1:02:03". */
export function formatClockTime(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** The length of a collection: "38 min", "16 h 40 min". */
export function formatTotalDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / 60_000);
  const hours = Math.floor(totalMinutes / 60);
  return hours > 0 ? `${hours} h ${totalMinutes % 60} min` : `${totalMinutes} min`;
}
