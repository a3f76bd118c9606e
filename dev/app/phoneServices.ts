import { createNativeServices } from '@/services/native';
import type { Services } from '@/services/types';

import { devConfig } from './config';
import { createFakePushService } from './fakePushService';

export function createPhoneServices(): Services {
  const services = createNativeServices(devConfig);
  return { ...services, push: createFakePushService(services.push) };
}
