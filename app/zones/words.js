export const areaText = (t, format, squareMetres) =>
  t('zones.area', { value: format.number(squareMetres / 1e6, 2) });

/** Isolated, so that Arabic text around it does not swap the two numbers. */
export const coordinatesText = ({ lat, lng }) =>
  `\u2066${lat.toFixed(5)}, ${lng.toFixed(5)}\u2069`;
