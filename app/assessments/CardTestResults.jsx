export function CardTestResults() {
  return null;
}
