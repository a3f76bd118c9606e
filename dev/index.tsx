/** The development entry point: the same App, with stand-ins passed in. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createBrowserServices } from './app/browserServices';
import type * as PhoneServices from './app/phoneServices';

function createServices() {
  if (Platform.OS === 'web') return createBrowserServices();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native modules throw when a browser imports them.
  return (require('./app/phoneServices') as typeof PhoneServices).createPhoneServices();
}

const services = createServices();

registerRootComponent(() => <App services={services} />);
