import {act, render, screen} from '@testing-library/react-native';
import React from 'react';
import {Dimensions, Platform, Text, View} from 'react-native';
import Modal from 'react-native-modal';
import {Overlay} from '../../../src/components/common/Overlay';

const SETTLE_DURATION_MS = 1000;

function createOverlays(visibilityByName) {
  return (
    <View>
      {Object.entries(visibilityByName).map(([name, isVisible]) => (
        <Overlay key={name} isVisible={isVisible} onDismiss={() => {}}>
          <Text>{name}</Text>
        </Overlay>
      ))}
    </View>
  );
}

const finishAnimations = () =>
  act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));

async function updateOverlays(visibilityByName) {
  screen.rerender(createOverlays(visibilityByName));
  await finishAnimations();
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(createOverlays({sheet: true, dialog: false}));
  await finishAnimations();
});

afterEach(() => jest.restoreAllMocks());

test('a second overlay stays hidden while the first is open', async () => {
  await updateOverlays({sheet: true, dialog: true});

  expect(screen.getByText('sheet')).toBeOnTheScreen();
  expect(screen.queryByText('dialog')).toBeNull();
});

test('a second overlay stays hidden while the first is closing', () => {
  screen.rerender(createOverlays({sheet: false, dialog: true}));

  expect(screen.queryByText('dialog')).toBeNull();
});

test('a waiting overlay opens once the first has closed', async () => {
  await updateOverlays({sheet: true, dialog: true});
  await updateOverlays({sheet: false, dialog: true});

  expect(screen.getByText('dialog')).toBeOnTheScreen();
});

test('a waiting overlay opens once the first is unmounted', async () => {
  await updateOverlays({sheet: true, dialog: true});
  await updateOverlays({dialog: true});

  expect(screen.getByText('dialog')).toBeOnTheScreen();
});

test('an overlay that is dismissed while waiting blocks no later one', async () => {
  await updateOverlays({sheet: true, dialog: true});
  await updateOverlays({sheet: false, dialog: false});
  await updateOverlays({sheet: true, dialog: false});

  expect(screen.getByText('sheet')).toBeOnTheScreen();
});

test('the backdrop covers the system bars on Android', async () => {
  const screenSize = {width: 400, height: 900};
  const windowSize = {width: 400, height: 828};
  jest.replaceProperty(Platform, 'OS', 'android');
  act(() => Dimensions.set({screen: screenSize, window: windowSize}));
  await updateOverlays({sheet: true});

  expect(screen.UNSAFE_getByType(Modal).props.deviceHeight).toBe(900);
});
