import { createNativeServices } from '@/services/native';
import type { Services } from '@/services/types';

import { devConfig } from './config';

export function createPhoneServices(): Services {
  return createNativeServices(devConfig);
}
