import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from './types';

/** Navigates from outside a screen, such as from a notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();
