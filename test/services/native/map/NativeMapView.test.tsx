import { useIsFocused } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import NativeMapView from '../../../../src/services/native/map/NativeMapView';
import { setPlatform } from '../support/platform';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const POINT = { lat: 5.6, lng: -0.19 };
const COORDINATE = { latitude: 5.6, longitude: -0.19 };
const CAMERA = { center: POINT, zoom: 12 };
const pin = {
  ...POINT,
  id: 'pin-1',
  category: 'flooding',
  status: 'open',
  accessibilityLabel: 'Flooding, open',
};
const cluster = {
  ...POINT,
  id: 'cluster-1',
  label: '18',
  accessibilityLabel: '18 reports',
};

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
});

function renderMap(props = {}) {
  const nativeMap = { animateToRegion: jest.fn() };
  render(<NativeMapView initialCamera={CAMERA} {...props} />, {
    createNodeMock: () => nativeMap,
  });
  act(() =>
    screen.root.props.onLayout({
      nativeEvent: { layout: { width: 390, height: 600 } },
    }),
  );
  return nativeMap;
}

function getProps(type) {
  return screen.UNSAFE_getByType(type).props;
}

function emitEvent(type, eventName, payload?) {
  fireEvent(screen.UNSAFE_getByType(type), eventName, payload);
}

describe('camera', () => {
  it('reports the initial viewport when the map is ready', () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });

    emitEvent(MapView, 'mapReady');

    expect(onViewportChange).toHaveBeenCalledWith(
      expect.objectContaining(CAMERA),
    );
  });

  it('ignores an empty region', () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });

    emitEvent(MapView, 'regionChangeComplete', {
      ...COORDINATE,
      latitudeDelta: 0,
      longitudeDelta: 0,
    });

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it('defers a move until the map is ready', () => {
    const ref = createRef();
    const { animateToRegion } = renderMap({ ref });
    act(() =>
      ref.current.moveCamera({ center: { lat: 6.7, lng: -1.6 }, zoom: 14 }),
    );
    expect(animateToRegion).not.toHaveBeenCalled();

    emitEvent(MapView, 'mapReady');

    expect(animateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: 6.7,
      longitude: -1.6,
    });
  });
});

describe('a move on iOS', () => {
  const center = { lat: 9.4, lng: -0.85 };
  const onViewportChange = jest.fn();

  beforeEach(() => {
    setPlatform('ios');
    const ref = createRef();
    renderMap({ ref, onViewportChange });
    emitEvent(MapView, 'mapReady');
    onViewportChange.mockClear();
    act(() => ref.current.moveCamera({ center, zoom: 13 }));
  });

  it('reports its target if no native event follows', () => {
    act(() => jest.runOnlyPendingTimers());

    expect(onViewportChange.mock.calls).toMatchObject([[{ center }]]);
  });

  it('reports only the native event if one follows', () => {
    emitEvent(MapView, 'regionChangeComplete', {
      ...COORDINATE,
      latitudeDelta: 0.1,
      longitudeDelta: 0.1,
    });
    act(() => jest.runOnlyPendingTimers());

    expect(onViewportChange.mock.calls).toMatchObject([[{ center: POINT }]]);
  });
});

describe('when its screen loses focus', () => {
  function blurScreen(props = {}) {
    useIsFocused.mockReturnValue(false);
    screen.rerender(<NativeMapView initialCamera={CAMERA} {...props} />);
  }

  it('unmounts a map that is not ready', () => {
    renderMap();

    blurScreen();

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  it('repeats a move when Android attaches the map again', () => {
    const ref = createRef();
    const { animateToRegion } = renderMap();
    emitEvent(MapView, 'mapReady');
    blurScreen({ ref });
    act(() => ref.current.moveCamera(CAMERA));

    emitEvent(MapView, 'mapReady');

    expect(animateToRegion).toHaveBeenCalledTimes(2);
  });

  it('keeps a map that is ready', () => {
    renderMap();
    emitEvent(MapView, 'mapReady');

    blurScreen();

    expect(screen.UNSAFE_queryByType(MapView)).not.toBeNull();
  });
});

describe('gestures', () => {
  it.each(['press', 'poiClick'])('reports the point of a %s', eventName => {
    const onMapPress = jest.fn();
    renderMap({ onMapPress });

    emitEvent(MapView, eventName, { nativeEvent: { coordinate: COORDINATE } });

    expect(onMapPress).toHaveBeenCalledWith(POINT);
  });

  it('does not report a marker press as a map press', () => {
    const onMapPress = jest.fn();
    renderMap({ onMapPress });

    emitEvent(MapView, 'press', {
      nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
    });

    expect(onMapPress).not.toHaveBeenCalled();
  });

  it.each([
    ['onPinPress', { pins: [pin] }, 'pin-1'],
    ['onClusterPress', { clusters: [cluster] }, 'cluster-1'],
  ])('calls %s with the id', (propName, props, expectedId) => {
    const handler = jest.fn();
    renderMap({ ...props, [propName]: handler });

    emitEvent(Marker, 'press');

    expect(handler).toHaveBeenCalledWith(expectedId);
  });

  it('reports where the pin was dragged to', () => {
    const onPinDragEnd = jest.fn();
    renderMap({
      draggablePin: { lat: 6, lng: 0, accuracyM: null },
      onPinDragEnd,
    });

    emitEvent(Marker, 'dragEnd', { nativeEvent: { coordinate: COORDINATE } });

    expect(onPinDragEnd).toHaveBeenCalledWith(POINT);
  });

  it('takes no touches when static', () => {
    renderMap({ isStatic: true });

    expect(screen.root.props.pointerEvents).toBe('none');
  });
});

describe('markers', () => {
  it.each([
    ['open', undefined, 'open_flooding'],
    ['open', 'pin-1', 'open_flooding_selected'],
    ['hidden', undefined, 'duplicate_flooding'],
  ])(
    'on Android draws status %s with selection %s as %s',
    (status, selectedPinId, uri) => {
      setPlatform('android');

      renderMap({ pins: [{ ...pin, status }], selectedPinId });

      expect(getProps(Marker).image).toEqual({ uri });
    },
  );

  it('on iOS draws a pin as a child image', () => {
    setPlatform('ios');

    renderMap({ pins: [pin] });

    expect(getProps(Marker).children.props).toMatchObject({
      source: { uri: 'open_flooding' },
    });
  });

  it('draws the GPS accuracy as a radius in metres', () => {
    renderMap({ draggablePin: { ...POINT, accuracyM: 140 } });

    expect(getProps(Circle).radius).toBe(140);
  });

  it('stops redrawing a cluster after its layout', () => {
    renderMap({ clusters: [cluster] });

    act(() => jest.runOnlyPendingTimers());

    expect(getProps(Marker).tracksViewChanges).toBe(false);
  });
});

describe('spoken labels', () => {
  it.each([
    ['Flooding, open', { pins: [pin] }],
    ['18 reports', { clusters: [cluster] }],
  ])('gives a screen reader the title "%s"', async (expectedTitle, props) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

    renderMap(props);

    await waitFor(() => expect(getProps(Marker).title).toBe(expectedTitle));
  });

  it('sets no title without a screen reader, so that no callout opens', () => {
    renderMap({ pins: [pin] });

    expect(getProps(Marker).title).toBeUndefined();
  });

  it('sets the title when a screen reader is turned on', () => {
    renderMap({ pins: [pin] });
    const [, emitChange] = AccessibilityInfo.addEventListener.mock.lastCall;

    act(() => emitChange(true));

    expect(getProps(Marker).title).toBe('Flooding, open');
  });
});
