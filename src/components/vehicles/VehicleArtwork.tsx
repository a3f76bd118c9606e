import box from '@assets/vehicles/box.png';
import pickup from '@assets/vehicles/pickup.png';
import van from '@assets/vehicles/van.png';
import { Image } from 'expo-image';

import type { VehicleCode } from '@/store/api/generated';

const IMAGES = { pickup, van, box };

export function VehicleArtwork({ code, width = 76 }: { code: VehicleCode; width?: number }) {
  return <Image source={IMAGES[code]} alt="" style={{ width, height: width * 0.6 }} />;
}
