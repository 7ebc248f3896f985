import {
  buildGuestAppearance,
  listAppearanceChoices,
  listMarkedRanges,
} from '../../src/domain/answers';
import {CROWN_IDS} from '../../src/domain/decor_items';
import {buildTestNote} from '../../test/builders';

test.each([{species: 'frog'}, {outfitId: CROWN_IDS[0]}])(
  'the oldest of 10,000 creatures can be picked for its %j',
  trait => {
    const note = buildTestNote({species: 'fox', stage: 'grown'});
    const notes = [...Array(9_999).fill(note), {...note, ...trait}];

    const choices = listAppearanceChoices(buildGuestAppearance('seed'), notes);

    expect(choices).toContainEqual(
      expect.objectContaining({stage: 'grown', ...trait}),
    );
  },
);

test('a range of marked days never spans a day that was not offered', () => {
  const days = ['2027-06-30', '2027-07-01', '2027-07-03', '2027-07-04'];

  expect(listMarkedRanges(days, ['yes', 'yes', 'yes', 'no'], 'yes')).toEqual([
    {startDay: '2027-06-30', endDay: '2027-07-01'},
    {startDay: '2027-07-03', endDay: '2027-07-03'},
  ]);
});
