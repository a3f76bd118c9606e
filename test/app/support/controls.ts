import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Lets a request, its reply and the requests that follow from it finish. */
async function settleRequests() {
  for (let step = 0; step < 4; step += 1) await advanceTime(20);
}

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
