export const MEGABYTE = 1_000_000;
export const GIGABYTE = 1_000 * MEGABYTE;

// react-native-fs casts a read position to a 32-bit integer on Android.
export const MAX_FILE_BYTE_COUNT = 2 * GIGABYTE;
export const MAX_ZIP_ENTRY_COUNT = 200_000;

// All the JSON in one zip, whose records are in memory at the same time.
export const MAX_UNPACKED_BYTE_COUNT = 200 * MEGABYTE;

// Keep repeats a note's text as HTML, at many times its length.
export const MAX_NOTE_FILE_BYTE_COUNT = 8 * MEGABYTE;

// No note is this long, even at three bytes a character, and decoding a larger
// file only to refuse it would block input.
export const MAX_TEXT_FILE_BYTE_COUNT = MEGABYTE;

// Android cannot read back a stored record that is larger than this.
export const MAX_RECORD_PART_BYTE_COUNT = 2 * MEGABYTE;

export const MAX_PHOTO_BYTE_COUNT = 20 * MEGABYTE;
