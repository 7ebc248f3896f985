import fc from 'fast-check';
import {formatCoordinates} from '../../src/domain/coordinates';
import {parseLocationText} from '../../src/domain/location_text';

function expectPosition(text, lat, lng) {
  expect(parseLocationText(text).position).toEqual({
    lat: expect.closeTo(lat, 4),
    lng: expect.closeTo(lng, 4),
  });
}

test.each([
  '35.6812, 139.7671',
  '35.6812,139.7671',
  ' 35.6812\r\n139.7671\n',
  '(35.6812, 139.7671).',
  '３５．６８１２、　１３９．７６７１',
  '35,6812, 139,7671',
  '35,6812; 139,7671',
  '35.6812° N, 139.7671° E',
  '35.6812º n 139.7671º e',
  'E 139.7671 N 35.6812',
  '35°40\'52.3"N 139°46\'01.6"E',
  '35°40′52.3″N 139°46′01.6″E',
  '35°40’52.3”N, 139°46’01.6”E',
  '北緯35度40分52.3秒 東経139度46分1.6秒',
  '北35.68120°, 東139.76710°',
  '緯度: 35.6812 経度: 139.7671',
  'Latitude: 35.6812, Longitude: 139.7671',
  'geo:35.6812,139.7671?z=17',
  'geo:0,0?q=35.6812,139.7671(Station)',
  'https://www.google.com/maps/@35.6812,139.7671,17z',
  'google.com/maps?q=35.6812,139.7671',
  'https://www.google.com/maps/search/?api=1&query=35.6812%2C139.7671',
  'https://www.google.com/maps/search/35.6812,+139.7671?entry=tts',
  "https://www.google.com/maps/place/35%C2%B040'52.3%22N+139%C2%B046'01.6%22E",
  'https://www.google.com/maps/dir/?api=1&origin=35.1,139.1&destination=35.6812,139.7671',
  'https://maps.apple.com/?sll=35.1,139.1&ll=35.6812,139.7671&q=Station',
  'https://maps.apple.com/place?coordinate=35.6812,139.7671&name=Station',
  'https://www.openstreetmap.org/#map=17/35.6812/139.7671',
  'https://www.openstreetmap.org/?mlat=35.6812&mlon=139.7671#map=12/35.1/139.1',
  'https://map.yahoo.co.jp/place?lat=35.6812&lon=139.7671&zoom=16',
  'https://www.bing.com/maps?cp=35.6812~139.7671',
  'Meet me here (https://maps.google.com/?q=35.6812,139.7671). See you!',
])('%j is Tokyo Station', text => {
  expectPosition(text, 35.6812, 139.7671);
});

test.each([
  '-0.5, -78.25',
  '−0.5, −78.25',
  '0.5° S, 78.25° W',
  "-0°30', -78°15'",
  'https://www.google.com/maps/@-0.5,-78.25,17z',
])('%j is south and west', text => {
  expectPosition(text, -0.5, -78.25);
});

test('a place link gives its pin and name, not the centre of the view', () => {
  const link =
    'https://www.google.com/maps/place/%E6%9D%B1%E4%BA%AC+Station/@35.1,139.1,12z/data=!4m6!8m2!3d35.6812!4d139.7671!16s';

  expect(parseLocationText(link)).toEqual({
    position: {lat: 35.6812, lng: 139.7671},
    label: '東京 Station',
  });
});

test.each([
  ['', 'notCoordinates'],
  ['35.6812', 'notCoordinates'],
  ['35,68', 'notCoordinates'],
  ['丸の内1-9-1', 'notCoordinates'],
  ['12 Main Street, 45', 'notCoordinates'],
  ['139.7671, 35.6812', 'outOfRange'],
  ['35.6 N 139.7 N', 'outOfRange'],
  ["35°70' N 139°10' E", 'outOfRange'],
  ['https://maps.app.goo.gl/AbCd123', 'shortLink'],
  ['https://www.google.com/maps?q=%E0%A4%A', 'linkWithoutPosition'],
  ['geo:0.0,0.0?q=Tokyo+Station', 'linkWithoutPosition'],
  [
    'https://www.google.com/maps/dir/Osaka/Tokyo/@35.1,137.6,8z',
    'linkWithoutPosition',
  ],
  [
    'https://www.google.com/maps/search/bakery/@35.1,137.6,12z',
    'linkWithoutPosition',
  ],
])('%j is refused as %s', (text, error) => {
  expect(parseLocationText(text)).toEqual({error});
});

test('a very long paste is refused', () => {
  expect(parseLocationText('1.'.repeat(500_000))).toEqual({
    error: 'notCoordinates',
  });
});

test('formatted coordinates parse back to their position', () => {
  const buildDegrees = limit =>
    fc.double({min: -limit, max: limit, noNaN: true});
  fc.assert(
    fc.property(buildDegrees(90), buildDegrees(180), (lat, lng) => {
      expectPosition(formatCoordinates({lat, lng}), lat, lng);
    }),
    {seed: 5},
  );
});
