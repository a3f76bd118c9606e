export const PICKUP = { lat: 24.6951, lng: 46.6802, label: 'Al Olaya, Riyadh', note: null };
export const DROPOFF = { lat: 24.7655, lng: 46.6171, label: 'Al Aqiq, Riyadh', note: null };

function buildVehicleQuote(code, name, baseFareHalalas, perKmHalalas, pickupEtaSeconds) {
  const quotedHalalas = baseFareHalalas + 13 * perKmHalalas;
  const vatHalalas = (quotedHalalas * 15) / 100;
  return {
    code,
    name,
    capacityText: 'One room, covered',
    pickupEtaSeconds,
    feePerLoaderHalalas: 4_000,
    billedKm: 13,
    baseFareHalalas,
    distanceFareHalalas: 13 * perKmHalalas,
    minimumFareSupplementHalalas: 0,
    loaderFeeHalalas: 0,
    quotedHalalas,
    vatHalalas,
    totalHalalas: quotedHalalas + vatHalalas,
  };
}

/** No box truck driver is online. */
export const QUOTE = {
  distanceMeters: 12_300,
  durationSeconds: 1_260,
  polyline: 'kgvuCgg||G_nNbxH',
  estimated: false,
  vehicles: [
    buildVehicleQuote('pickup', 'Pickup truck', 3_500, 400, 240),
    buildVehicleQuote('van', 'Van', 5_000, 500, 360),
    buildVehicleQuote('box', 'Box truck', 12_000, 800, null),
  ],
};
