import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

it.each([
  ['a phone', { width: 390, height: 844 }, 'portrait_up'],
  ['a tablet', { width: 1180, height: 820 }, 'default'],
])('sets the orientation of %s', async (_deviceName, size, expectedOrientation) => {
  Dimensions.set({ screen: { ...size, scale: 2, fontScale: 1 }, window: Dimensions.get('window') });

  await renderApp(createTestDevice('https://gates.example.org'));

  const orientations = screen.root
    .findAll(({ type }) => type === 'RNSScreen')
    .map(({ props }) => props.screenOrientation);
  expect(orientations.at(-1)).toBe(expectedOrientation);
});
