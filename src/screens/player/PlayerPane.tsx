export function PlayerPane() {
  return null;
}
