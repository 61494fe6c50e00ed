export function CardMatches() {
  return null;
}
