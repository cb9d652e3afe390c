export function clampPosition(positionMs: number, durationMs: number): number {
  return Math.min(Math.max(0, Math.round(positionMs)), durationMs);
}
