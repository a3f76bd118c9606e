import { fireEvent, screen } from '@testing-library/react-native';

import { settleRequests } from './renderApp';

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleRequests();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleRequests();
}

/** For a dialog's button that repeats the name of the control beneath it. */
export async function pressLastControl(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settleRequests();
}
