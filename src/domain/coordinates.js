const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
// Degrees, then optional minutes and seconds: 35.68, 35.68° or 35°40'52.4".
const ANGLE = `([+-]?${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const SEPARATOR = '[ ,;/~]';

const SIGNED_PAIR = new RegExp(`^${ANGLE}${SEPARATOR}+${ANGLE}$`);
const PREFIXED_PAIR = new RegExp(
  `^([NSEW]) ?${ANGLE}${SEPARATOR}*([NSEW]) ?${ANGLE}$`,
);
const SUFFIXED_PAIR = new RegExp(
  `^([^NSEW]+?) ?([NSEW])${SEPARATOR}*([^NSEW]+?) ?([NSEW])$`,
);

const REPLACEMENTS = [
  [/[−‐‒–—ー]/g, '-'],
  [/[′’‘分]/g, "'"],
  [/''|[”“秒]/g, '"'],
  [/北緯?/g, 'N'],
  [/南緯?/g, 'S'],
  [/東経?/g, 'E'],
  [/西経?/g, 'W'],
  [
    /^(?:LATITUDE|LAT|緯度)[:= ]*(.+?)(?:LNG|LON|LONG|LONGITUDE|経度)[:= ]*(?=[\d+-])/,
    '$1 ',
  ],
  [/度/g, '°'],
  [/、/g, ','],
  [/^[([「 ]+|[)\]」.。 ]+$/g, ''],
];

export function isValidPosition({lat, lng}) {
  return (
    Number.isFinite(lat) &&
    Number.isFinite(lng) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180
  );
}

function normalizeCoordinates(text) {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    // NFKC would turn the look-alikes of the degree sign into other characters.
    text
      .replace(/[º˚]/g, '°')
      .normalize('NFKC')
      .toUpperCase()
      .replace(/\s+/g, ' ')
      .trim(),
  );
  const hasDecimalCommas =
    !normalizedText.includes('.') &&
    normalizedText.match(/\d+,\d+/g)?.length === 2;
  return hasDecimalCommas
    ? normalizedText.replace(/(\d+),(\d+)/g, '$1.$2')
    : normalizedText;
}

function computeDegrees([degrees, minutes = 0, seconds = 0]) {
  if (minutes >= 60 || seconds > 60) {
    return NaN;
  }
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return degrees.startsWith('-') ? -magnitude : magnitude;
}

function parseSignedPair(text) {
  const match = text.match(SIGNED_PAIR);
  // Two bare integers are a house number or one number with a decimal comma.
  if (!match || !/[.°]/.test(text)) {
    return null;
  }
  return {
    lat: computeDegrees(match.slice(1, 4)),
    lng: computeDegrees(match.slice(4)),
  };
}

function parseHemispherePair(text) {
  const match = text.replace(SUFFIXED_PAIR, '$2$1 $4$3').match(PREFIXED_PAIR);
  if (!match) {
    return null;
  }
  const position = {};
  for (const [hemisphere, ...angle] of [match.slice(1, 5), match.slice(5)]) {
    const sign = 'SW'.includes(hemisphere) ? -1 : 1;
    const axis = 'NS'.includes(hemisphere) ? 'lat' : 'lng';
    position[axis] = sign * Math.abs(computeDegrees(angle));
  }
  return position;
}

/**
 * Returns `{lat, lng}` if all of `text` is a pair of coordinates, else null.
 * The pair may be out of range: see isValidPosition.
 */
export function parseCoordinates(text) {
  const normalizedText = normalizeCoordinates(text);
  return parseSignedPair(normalizedText) ?? parseHemispherePair(normalizedText);
}

/** Five decimals are about one metre. */
export function formatCoordinates({lat, lng}) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
