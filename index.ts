import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { readConfig } from '@/services/config';
import { createNativeServices } from '@/services/native';

const services = createNativeServices(readConfig());

registerRootComponent(() => createElement(App, { services }));
