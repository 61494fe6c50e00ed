export function CardApplications() {
  return null;
}
