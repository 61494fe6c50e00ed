/** Returns `전주시 완산구`, or `서울 중구` for a borough, whose name alone several cities share. */
export function formatShortDistrictName({ province, district }) {
  if (!district) return province;
  const isBorough = /^\S+구$/.test(district);
  return isBorough ? `${province.replace(/(통합특별|특별|광역)시$/, '')} ${district}` : district;
}
