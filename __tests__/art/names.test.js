import {STAGES} from '../../src/domain/growth';
import {SCENERY_NOTE_COUNTS} from '../../src/domain/scenery';
import {ALL_SPECIES} from '../../src/domain/species';
import en from '../../src/i18n/en/art.json';
import ja from '../../src/i18n/ja/art.json';
import {ITEM_IDS} from './support';

const IDS_BY_GROUP = {
  species: ALL_SPECIES,
  items: ITEM_IDS,
  scenery: Object.keys(SCENERY_NOTE_COUNTS),
  stages: STAGES,
};

describe.each(Object.entries({en, ja}))('%s', (_language, names) => {
  test.each(Object.entries(IDS_BY_GROUP))(
    '%s has a name for each id',
    (group, ids) => {
      const expected = Object.fromEntries(
        ids.map(id => [id, expect.stringMatching(/\S/)]),
      );

      expect(names[group]).toEqual(expected);
    },
  );
});
