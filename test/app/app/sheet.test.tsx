import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';

import { pressControl } from '../support/controls';
import { advanceTime, renderScreen } from '../support/renderApp';

const queryNameField = () => screen.queryByLabelText('Full name');

async function openNameSheet() {
  await renderScreen('Tabs', { screen: 'Account' });
  await pressControl('Edit name');
}

/** Jest runs no gestures, so this reports the end of the closing animation as the library does. */
async function dragSheetDown() {
  await act(async () => screen.UNSAFE_getByProps({ $modal: true }).props.onClose());
  await advanceTime(50);
}

test('a sheet opens again after a drag closed it', async () => {
  await openNameSheet();
  await dragSheetDown();

  await pressControl('Edit name');

  expect(queryNameField()).toBeOnTheScreen();
});

test('screen readers cannot reach the screen behind a sheet', async () => {
  await openNameSheet();

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

test('a sheet closes when another screen opens', async () => {
  await openNameSheet();

  await act(async () => navigationRef.navigate('Help'));
  await advanceTime(50);

  expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
});

test("Android's back button closes the sheet and not the screen", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openNameSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => void handleBackPress());

  expect(screen.getByRole('tab', { name: 'Account' })).toBeSelected();
});
