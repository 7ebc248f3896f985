import {getSnapshot} from 'mobx-state-tree';
import {FakeStorage} from '../../test/FakeStorage';
import storedValues from '../../test/fixtures/storage_version_1.json';
import {createFakeServices} from '../../test/services';
import {createTestStore} from '../../test/store';

// The day on which the fixture was stored, so that nothing in it has expired.
const STORED_AT = Date.UTC(2027, 0, 8, 12);

function listRecords(store) {
  return Object.values(getSnapshot(store))
    .flatMap(collections => Object.values(collections))
    .flatMap(recordsById => Object.values(recordsById));
}

test('every record stored in format version 1 opens whole', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(STORED_AT);
  const storage = new FakeStorage(
    Object.entries(storedValues).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  const services = await createFakeServices({storage});
  // The fake store has no receipt for the fixture's purchase.
  services.billing.isAvailable = false;

  const {store} = await createTestStore({services});

  const {formatVersion, ...records} = storedValues;
  expect(listRecords(store)).toEqual(
    expect.arrayContaining(Object.values(records)),
  );
});
