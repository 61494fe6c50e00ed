/** A road address takes an urban neighborhood (동, 가) last, in parentheses. */
function formatLocalAddress(neighborhood, streetLine) {
  if (!neighborhood || streetLine.split(/[\s,()]+/).includes(neighborhood)) return streetLine;

  const isRoadAddress = /^\S+[로길](\s|\d|$)/.test(streetLine);
  const isUrban = !/[읍면]$/.test(neighborhood);
  return isRoadAddress && isUrban
    ? `${streetLine} (${neighborhood})`
    : `${neighborhood} ${streetLine}`.trim();
}

/** Joins the official region names with `streetLine`, which stays as typed. */
export function formatAddress({ province, district, neighborhood, streetLine }) {
  return [province, district, formatLocalAddress(neighborhood, streetLine)]
    .filter(Boolean)
    .join(' ');
}
