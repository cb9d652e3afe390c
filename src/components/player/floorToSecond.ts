export function floorToSecond(timeMs: number): number {
  return Math.floor(timeMs / 1000) * 1000;
}
