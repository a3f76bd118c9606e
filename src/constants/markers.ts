import box from '@assets/markers/box.png';
import customer from '@assets/markers/customer.png';
import dropoffStop from '@assets/markers/dropoff-stop.png';
import pickupStop from '@assets/markers/pickup-stop.png';
import pickup from '@assets/markers/pickup.png';
import van from '@assets/markers/van.png';

/** Bitmaps, because view markers flicker on Android. The vehicles face north. */
export const MARKER_IMAGES = { pickupStop, dropoffStop, customer, pickup, van, box };

export const MARKER_SIZE = 56;
