export const toCoordinate = ({ lat, lng }) => ({
  latitude: lat,
  longitude: lng,
});

export const toPoint = ({ latitude, longitude }) => ({
  lat: latitude,
  lng: longitude,
});
