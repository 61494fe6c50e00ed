/** A road address takes an urban neighborhood (동, 가) last, in parentheses. */
function formatLocalAddress(neighborhood, streetLine) {
  if (!neighborhood || streetLine.split(' ')[0] === neighborhood) return streetLine;

  const isRoadAddress = /^\S+[로길](\s|\d|$)/.test(streetLine);
  const isUrban = !/[읍면]$/.test(neighborhood);
  if (!isRoadAddress || !isUrban) return `${neighborhood} ${streetLine}`.trim();

  const hasNeighborhood =
    streetLine.includes(`(${neighborhood}`) || streetLine.endsWith(` ${neighborhood}`);
  return hasNeighborhood ? streetLine : `${streetLine} (${neighborhood})`;
}

/** Joins the official region names with `streetLine`, which stays as typed. */
export function formatAddress({ province, district, neighborhood, streetLine }) {
  return [province, district, formatLocalAddress(neighborhood, streetLine)]
    .filter(Boolean)
    .join(' ');
}
