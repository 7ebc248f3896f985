// Accents, emoji variation selectors and invisible spacing characters. Kana
// voicing marks are outside these ranges, so かぎ stays distinct from かき.
const IGNORED_PATTERN =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b\u2060\ufeff]/g;

// A voicing mark typed on its own (゛) decomposes with a space before it.
const VOICING_SPACE_PATTERN = / (?=\u3099|\u309a)/g;

const KATAKANA_PATTERN = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_OFFSET = 0x60;

// Variants that Unicode does not decompose into their plain form.
const PLAIN_FORMS = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '〜': '~',
};
const VARIANT_PATTERN = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

/** Folds case, width, accents, spacing and katakana for substring matching. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(VOICING_SPACE_PATTERN, '')
    .normalize('NFC')
    .replace(VARIANT_PATTERN, variant => PLAIN_FORMS[variant])
    .replace(KATAKANA_PATTERN, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
    )
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the normalized title, body and items of `note` as one string. */
export function buildSearchText({title, body, items}) {
  // U+0000 cannot be typed, so no query matches across two fields.
  return normalizeSearchText(
    [title, body, ...items.map(item => item.text)].join('\u0000'),
  );
}
