import {fireEvent, screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {toCoordinate} from '../../../src/services/map/viewport';
import {waitUntilIdle} from './waitUntilIdle';

export const sendEvent = (element, eventName, ...eventArguments) =>
  waitUntilIdle(() => fireEvent(element, eventName, ...eventArguments));

export const pressElement = element => sendEvent(element, 'press');
export const pressControl = (role, name) =>
  pressElement(screen.getByRole(role, {name}));
export const pressButton = name => pressControl('button', name);
export const pressLink = name => pressControl('link', name);
export const selectOption = name => pressControl('radio', name);
export const toggleSwitch = name => pressControl('switch', name);
export const openTab = name => pressControl('tab', name);

export const typeText = (label, text) =>
  sendEvent(screen.getByLabelText(label), 'changeText', text);

export const getMap = () => screen.getByTestId('map-view');

export const expectMapCentre = ({lat, lon}) =>
  expect(getMap().props.initialRegion).toMatchObject({
    latitude: lat,
    longitude: lon,
  });

export const pressMap = point =>
  sendEvent(getMap(), 'press', {
    nativeEvent: {coordinate: toCoordinate(point)},
  });

export const getPlaceRow = name =>
  screen.getAllByTestId('place-row').find(row => within(row).queryByText(name));

/** From Explore, through the search field. */
export async function openPlace(name) {
  await typeText('Search', name);
  await pressElement(getPlaceRow(name));
}

/** From Explore. */
export async function openDownloads() {
  await pressButton('Settings');
  await pressButton(/^Downloads/);
}

/** From Place detail. */
export async function addNote(text) {
  await pressButton('Add note');
  await typeText('Note', text);
  await pressButton('Save');
}

function getCellOffset(element) {
  const style = StyleSheet.flatten(element.props.style);
  if (style?.position === 'absolute' && style.top !== undefined) {
    return style.top;
  }
  return element.parent ? getCellOffset(element.parent) : 0;
}

/** The texts of `elements` from top to bottom. FlashList recycles cells, so tree order is not screen order. */
export function listTextsInOrder(elements) {
  return [...elements]
    .sort((a, b) => getCellOffset(a) - getCellOffset(b))
    .map(element => element.children.join(''));
}

export const listPlaceNames = () =>
  listTextsInOrder(screen.queryAllByTestId('place-name'));

/** The month headings and event titles of the Events tab. */
export const listEventEntries = () =>
  listTextsInOrder([
    ...screen.queryAllByRole('heading', {name: /^\S+ \d{4}$/}),
    ...screen.queryAllByTestId('event-title'),
  ]);

export const listForecastDays = () =>
  screen.queryAllByTestId('forecast-day').map(day => day.props['aria-label']);

export const listTileTemplates = () =>
  screen
    .getAllByTestId('map-tile-overlay')
    .map(overlay => overlay.props.urlTemplate);
