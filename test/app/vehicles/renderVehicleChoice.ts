import { screen } from '@testing-library/react-native';

import { DROPOFF, PICKUP, QUOTE } from '../support/quotes';
import { renderScreen } from '../support/renderApp';

export function renderVehicleChoice({ draft, routes } = {}) {
  return renderScreen('VehicleChoice', undefined, {
    routes: { 'POST /quotes': QUOTE, ...routes },
    stored: { bookingDraft: { pickup: PICKUP, dropoff: DROPOFF, ...draft } },
  });
}

export const getButton = (name) => screen.getByRole('button', { name });
export const getOption = (name) => screen.getByRole('radio', { name });
