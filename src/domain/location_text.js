import {isValidPosition, parseCoordinates} from './coordinates.js';

const MAX_TEXT_LENGTH = 4000;

const LINK_PATTERN = /(?:geo:|[a-z]:\/\/|\b[a-z\d.-]+\.[a-z]{2,}[/?])\S+/i;
const SHORT_LINK_PATTERN =
  /goo\.gl\/|\bg\.co\/|share\.google\/|maps\.apple\/p\/|osm\.org\/go\/|yahoo\.jp\//i;
// The centre of a route or of search results is none of the places in them.
const MULTIPLE_PLACES_PATTERN = /\/(?:dir|directions|search)[/?]/;

const PIN_PARAMETERS = ['coordinate', 'q', 'query', 'destination', 'daddr'];
const CENTER_PARAMETERS = ['ll', 'center', 'cp'];

function decodeComponent(text = '') {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' '));
  } catch {
    return '';
  }
}

function getParameter(link, name) {
  return decodeComponent(link.match(`[?&]${name}=([^&#]*)`)?.[1]);
}

function getPathQuery(link) {
  return decodeComponent(link.match(/\/(?:place|search)\/([^/?@]+)/)?.[1]);
}

function findLastMatch(link, pattern) {
  return Array.from(link.matchAll(pattern)).pop()?.slice(1) ?? [];
}

function listPinTexts(link) {
  return [
    findLastMatch(link, /!3d(-?[\d.]+)!4d(-?[\d.]+)/g).join(),
    `${getParameter(link, 'mlat')},${getParameter(link, 'mlon')}`,
    getPathQuery(link),
    ...PIN_PARAMETERS.map(name =>
      getParameter(link, name).replace(/^loc:|\(.*/g, ''),
    ),
  ];
}

function listCenterTexts(link) {
  if (MULTIPLE_PLACES_PATTERN.test(link)) {
    return [];
  }
  return [
    findLastMatch(link, /(?:geo:|@)(-?[\d.]+),(-?[\d.]+)/gi).join(),
    findLastMatch(link, /#(?:map=)?[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/g).join(),
    `${getParameter(link, 'lat')},${getParameter(link, '(?:lon|lng)')}`,
    ...CENTER_PARAMETERS.map(name => getParameter(link, name)),
  ];
}

function parseMapLink(link) {
  const position = [...listPinTexts(link), ...listCenterTexts(link)]
    .map(parseCoordinates)
    // `geo:0,0?q=…` is the notation for an address with no coordinates.
    .find(
      candidate => candidate && (candidate.lat !== 0 || candidate.lng !== 0),
    );
  if (!position) {
    return {
      error: SHORT_LINK_PATTERN.test(link)
        ? 'shortLink'
        : 'linkWithoutPosition',
    };
  }
  const label = [
    getPathQuery(link),
    getParameter(link, 'name'),
    getParameter(link, 'q'),
  ].find(text => text && !/\d\.\d|^data=/.test(text));
  return {position, label};
}

function parsePlainText(text) {
  const position = parseCoordinates(text);
  return position ? {position} : {error: 'notCoordinates'};
}

/**
 * Reads pasted coordinates or a full map link, with no network request.
 * @returns {{position?: {lat: number, lng: number}, label?: string, error?:
 *   'notCoordinates' | 'shortLink' | 'linkWithoutPosition' | 'outOfRange'}}
 */
export function parseLocationText(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return {error: 'notCoordinates'};
  }
  const link = text.match(LINK_PATTERN)?.[0];
  const result = link ? parseMapLink(link) : parsePlainText(text);
  return result.error || isValidPosition(result.position)
    ? result
    : {error: 'outOfRange'};
}
