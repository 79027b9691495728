import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import type {MapHandle} from '../map';
import {MapView} from './MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const {createElement, useImperativeHandle} = jest.requireActual('react');
  function NativeMap({ref, ...props}: {ref: unknown}) {
    useImperativeHandle(ref, () => ({animateToRegion: mockAnimateToRegion}));
    return createElement('NativeMap', props);
  }
  return {
    __esModule: true,
    default: NativeMap,
    Marker: 'Marker',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
});

function renderMap() {
  const ref = createRef<MapHandle>();
  const handlers = {onViewportChange: jest.fn(), onPress: jest.fn()};
  render(
    <MapView
      ref={ref}
      accessibilityLabel="Map"
      initialCamera={{center: {lat: 47, lon: 9}, zoom: 14}}
      tileLayer={{
        urlTemplate: 'https://town.example/{z}/{x}/{y}',
        cacheDirectory: 'tiles/standard',
        maxZoom: 18,
        isOffline: false,
      }}
      backgroundColor="grey"
      markers={[]}
      isInteractive
      {...handlers}
    />,
  );
  fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  return {ref, map: screen.getByLabelText('Map'), ...handlers};
}

beforeEach(() => mockAnimateToRegion.mockClear());

it('reports the initial viewport once the map is ready', () => {
  const {map, onViewportChange} = renderMap();

  fireEvent(map, 'mapReady');

  expect(onViewportChange.mock.calls).toMatchObject([
    [{center: {lat: 47, lon: 9}, zoom: expect.closeTo(14)}],
  ]);
});

it('holds a camera move until the map is ready', () => {
  const {ref, map} = renderMap();

  act(() =>
    ref.current!.moveCamera(
      {center: {lat: 48, lon: 10}, zoom: 16},
      {isAnimated: true},
    ),
  );
  fireEvent(map, 'mapReady');

  expect(mockAnimateToRegion.mock.calls).toMatchObject([
    [{latitude: 48, longitude: 10}, 0],
  ]);
});

it('does not report a press on a marker as a press on the map', () => {
  const {map, onPress} = renderMap();

  fireEvent(map, 'press', {
    nativeEvent: {
      action: 'marker-press',
      coordinate: {latitude: 47, longitude: 9},
    },
  });

  expect(onPress).not.toHaveBeenCalled();
});
