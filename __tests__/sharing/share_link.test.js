import {base58} from '@scure/base';
import fc from 'fast-check';
import {formatShareLink, parseShareLink} from '../../src/domain/share_link';

const ID = '3f2b8c1e-9d4a-4e7b-8a15-6c0d2e9f7b31';
const KEY_BYTES = Uint8Array.from({length: 32}, (_, index) => 255 - index);
const KEY = base58.encode(KEY_BYTES);
const PATH = `https://memoniwa.test/g/${ID}`;
const LINK = `${PATH}#${KEY}`;

function toFullWidth(text) {
  return text.replace(/[!-~]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

test.each([
  ['alone', LINK],
  ['before a full stop', `${LINK}.`],
  ['in parentheses', `(${LINK})`],
  [
    'in a chat message',
    `Hi all!\nAnswer at ${LINK} by Friday.\nhttps://a.test`,
  ],
  ['in unspaced Japanese', `回答は${LINK}からお願いします。`],
  ['before full-width letters', `${LINK}ｗｗ`],
  ['in full-width characters', toFullWidth(LINK)],
  ['with a tracking query', `${PATH}?fbclid=x#${KEY}`],
  ['with a query after the key', `${LINK}?utm_source=mail`],
  ['with a trailing slash', `${PATH}/#${KEY}`],
  ['with an encoded #', `${PATH}%23${KEY}`],
  ['with a twice-encoded #', `${PATH}%2523${KEY}`],
  ['in a redirect', `https://scan.test/?url=${encodeURIComponent(LINK)}&x=1`],
  [
    'with an upper-case id',
    `https://memoniwa.test/G/${ID.toUpperCase()}#${KEY}`,
  ],
  ['with the URL scheme', `memoniwa://g/${ID}#${KEY}`],
  ['after its own keyless preview', `${PATH}\n${LINK}`],
])('a link is found %s', (_, text) => {
  expect(parseShareLink(text)).toEqual({
    kind: 'garden',
    id: ID,
    key: KEY_BYTES,
  });
});

test.each([
  ['absent', PATH],
  ['empty', `${PATH}#`],
  ['cut short', `${PATH}#${KEY.slice(0, 30)}`],
  ['too long', `${LINK}abc`],
  ['outside the alphabet', `${PATH}#0${KEY.slice(1)}`],
])('a key that is %s is null', (_, text) => {
  expect(parseShareLink(text)).toEqual({kind: 'garden', id: ID, key: null});
});

test.each([
  '',
  'milk and eggs',
  'https://a.test/g/123',
  `https://a.test/x/${ID}`,
])('%j holds no link', text => {
  expect(parseShareLink(text)).toBeNull();
});

test('every formatted link parses back to its kind, id and key', () => {
  const links = fc.record({
    kind: fc.constantFrom('garden', 'card'),
    id: fc.uuid(),
    key: fc.uint8Array({minLength: 32, maxLength: 32}),
  });

  fc.assert(
    fc.property(links, link => {
      const url = formatShareLink('https://memoniwa.test', link);
      expect(parseShareLink(url)).toEqual(link);
    }),
    {seed: 1},
  );
});
