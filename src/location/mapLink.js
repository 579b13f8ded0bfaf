const COORDINATE_DECIMALS = 5;

// toFixed writes a decimal point and ASCII digits in every locale.
const formatAxes = ({ lat, lon }) =>
  [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS));

export function formatCoordinates(fix) {
  return formatAxes(fix).join(", ");
}

export function createMapLink(fix) {
  return `https://maps.google.com/?q=${formatAxes(fix).join(",")}`;
}
