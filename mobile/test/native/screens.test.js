import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, TextInput } from 'react-native';
import MapView from 'react-native-maps';
import { Provider } from 'react-redux';
import { Page } from '../../components/common/Page';
import { MapCanvas } from '../../components/map/MapCanvas';
import { TripMap } from '../../components/map/TripMap';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { services } from '../../services';
import { createStore } from '../../store/createStore';
import { deviceChanged } from '../../store/state/device';
import { drawnOnMaps } from './standIns/maps';
import { isAndroid, system } from './standIns/system';

const Stack = createStackNavigator();
const pin = (key, lat, label) => ({ key, point: { lat, lon: 0 }, color: 'black', label });
const route = (key, ...lats) => ({
  key,
  route: { line: lats.map((lat) => ({ lat, lon: 0 })) },
  color: 'black',
});
const drawn = () =>
  drawnOnMaps()
    .flat()
    .map((shape) => shape.identifier ?? shape.coordinates.map(({ latitude }) => latitude).join('-'))
    .sort();

function showMap(shapes, Shown = MapCanvas) {
  const store = createStore(services);
  const navigation = createNavigationContainerRef();
  const setFront = (inFront) => {
    system[inFront ? 'comeToFront' : 'leaveFront']();
    store.dispatch(deviceChanged({ inFront }));
  };
  const app = (props) => (
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ animation: 'none' }}>
          <Stack.Screen name="Map">
            {() => <Shown interactive follows frame="0,0,1,1" routes={[]} {...props} />}
          </Stack.Screen>
          <Stack.Screen name="Cover">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>
  );
  setFront(true);
  render(app(shapes));
  return { navigation, setFront, change: (next) => screen.rerender(app(next)) };
}

test('routes that come and go leave the pins in place, and no old line', () => {
  const pins = [pin('venue', 1), pin('guest', 2)];
  const { change } = showMap({ pins });
  change({ pins, routes: [route('toVenue', 0, 1)] });
  change({ pins, routes: [route('toGuest', 1, 2), route('toVenue', 0, 1)] });
  change({ pins: [pin('courier', 0), ...pins], routes: [route('toGuest', 0, 2)] });
  expect(drawn()).toEqual(['0-2', 'courier', 'guest', 'venue']);
});

test('what changes under another screen or out of sight is right when the map is seen again', () => {
  const pins = [pin('guest', 2)];
  const { change, navigation, setFront } = showMap({
    pins,
    routes: [route('toGuest', 1, 2), route('toVenue', 0, 1)],
  });
  act(() => navigation.navigate('Cover'));
  change({ pins, routes: [route('toGuest', 1.5, 2)] });
  act(() => navigation.goBack());
  expect(drawn()).toEqual(['1.5-2', 'guest']);

  act(() => setFront(false));
  change({ pins, routes: [route('toGuest', 1.8, 2)] });
  act(() => setFront(true));
  change({ pins });
  expect(drawn()).toEqual(['guest']);
});

function tripTo(lat) {
  const courier = { lat: 60, lon: 25 };
  const stop = { kind: 'pickup', point: { lat, lon: 25 } };
  const visits = [1, 3].map((number) => ({ ...stop, number }));
  return { trip: { courier, stop, visits, toStop: { line: [courier, stop.point], estimated: true } } };
}

test('a pin shows its visits, and a map that the courier has moved stays put until they recentre it', () => {
  const { change } = showMap(tripTo(60.01), TripMap);
  const move = (isGesture) =>
    fireEvent(screen.getByTestId('map'), 'regionChangeStart', { latitude: 5 }, { isGesture });
  expect(screen.getByText('1·3')).toBeOnTheScreen();

  MapView.fitToCoordinates.mockClear();
  move(false);
  change(tripTo(60.02));
  move(true);
  change(tripTo(60.03));
  expect(MapView.fitToCoordinates).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByTestId('recentre'));
  expect(MapView.fitToCoordinates).toHaveBeenCalledTimes(2);
  expect(screen.queryByTestId('recentre')).toBeNull();
});

test('at any zoom, dashes keep their size on the screen and the courier stays clear of a pin', async () => {
  showMap(tripTo(60.001), TripMap);
  async function drawnAt(zoom) {
    MapView.getCamera.mockResolvedValueOnce({ zoom });
    await act(async () =>
      fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {}, { isGesture: false }),
    );
    const courier = screen.getAllByTestId('pin').find(({ props }) => props.identifier === 'courier');
    const [dash] = screen.getByTestId('route').props.lineDashPattern;
    return { dash: Math.round(dash), courierLat: courier.props.coordinate.latitude };
  }
  // At this latitude a pixel is 1.19 m at zoom 16, and 19.1 m at zoom 12.
  expect(await drawnAt(16)).toEqual({ dash: isAndroid ? 12 : 14, courierLat: 60 });
  const far = await drawnAt(12);
  expect(far.dash).toBe(isAndroid ? 12 : 229);
  expect(far.courierLat).toBeLessThan(59.997);
});

test('a page that the keyboard shrinks scrolls to the field being typed in', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, report) => report(0, 500, 300, 100),
  });
  render(<Page testID="page" />);
  const scrolledAt = (height) => {
    fireEvent(screen.getByTestId('page'), 'layout', { nativeEvent: { layout: { height } } });
    return ScrollView.prototype.scrollTo.mock.lastCall[0].y;
  };
  expect([scrolledAt(300), scrolledAt(60)]).toEqual([400, 540]);
});

test('VoiceOver is told each new text once, and TalkBack is left to the live region', () => {
  const announce = (AccessibilityInfo.announceForAccessibilityWithOptions = jest.fn());
  const { rerender } = renderHook(useAnnouncement, { initialProps: 'Offline' });
  ['Offline', null, 'Cancelled'].forEach((text) => rerender(text));
  expect(announce.mock.calls.map(([text]) => text)).toEqual(isAndroid ? [] : ['Offline', 'Cancelled']);
});
