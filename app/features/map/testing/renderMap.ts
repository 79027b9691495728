import {fireEvent, screen} from '@testing-library/react-native';
import {
  type Coordinates,
  offsetCoordinates,
} from '@townbell/domain/geo/coordinates';
import {
  buildMunicipality,
  buildPlace,
  TOWN_CENTER,
} from '@townbell/domain/testing/builders';

import type {TabParamList} from '../../../navigation/routes';
import type {MapHandle, MapViewProps} from '../../../platform/map';
import type {RenderOptions} from '../../../testing/renderOnTestPlatform';
import {renderScreen} from '../../../testing/renderScreen';
import {STREET_ZOOM} from '../../../ui/map/TownMap';

export function getPoint(northM: number): Coordinates {
  return offsetCoordinates(TOWN_CENTER, {northM});
}

export const library = buildPlace({
  name: 'Bücherei',
  category: 'public_facility',
  hours: [{weekday: 3, opens: '10:00', closes: '18:00'}],
  ...getPoint(400),
});
export const cafe = buildPlace({name: 'Corner café', ...getPoint(100)});

export function getMap() {
  return screen.getByTestId('MapView', {includeHiddenElements: true});
}

export function getMarkerLabels(): string[] {
  const {markers} = getMap().props as MapViewProps;
  return markers.map(marker => marker.accessibilityLabel).sort();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

/** Opens the Map tab with `library` and `cafe`, and reports a viewport that contains the whole town. */
export async function renderMap(
  options?: RenderOptions,
  params?: TabParamList['Map'],
) {
  const context = await renderScreen('Map', params, {
    content: {places: [library, cafe]},
    ...options,
  });
  fireEvent(getMap(), 'viewportChange', {
    center: TOWN_CENTER,
    zoom: 16,
    bounds: buildMunicipality().boundingBox,
  });
  return context;
}

export function expectCameraAt(
  {moveCamera}: Record<keyof MapHandle, jest.Mock>,
  {lat, lon}: Coordinates,
): void {
  expect(moveCamera).toHaveBeenLastCalledWith(
    {center: {lat, lon}, zoom: STREET_ZOOM},
    expect.anything(),
  );
}
