/** @jest-environment ./test/reminders/TimeZoneEnvironment.js */
import {addDays, getToday} from '../../src/domain/dates';
import {tallyDays} from '../../src/domain/tallies';
import {describeAnswer} from '../../src/components/sharing/garden_text';
import {setClock, TOKYO} from '../../test/reminders/clock';
import {createNetwork, fetchAnswers, SURVEYS} from '../../test/sharing/network';

const DAY_MS = 24 * 60 * 60 * 1000;

let network;

beforeEach(async () => {
  global.setTimeZone(TOKYO);
  setClock('2027-06-01 07:00');
  network = await createNetwork();
});

afterEach(() => jest.restoreAllMocks());

async function createExpiry(dayCount) {
  const {gardenId} = await network.createGarden({
    deletionDay: addDays(getToday(), dayCount),
  });
  return network.server.gardens.get(gardenId).expiresAt;
}

test('July 3 answered from Tokyo and Honolulu is one tally for July 3', async () => {
  const survey = SURVEYS.datepick;
  const {creator, gardenId, url} = await network.createGarden({survey});

  for (const name of [TOKYO, 'Pacific/Honolulu']) {
    global.setTimeZone(name);
    const {sharingStore} = await network.answerGarden(url, {
      name,
      marks: ['no', 'yes', 'no'],
    });
    const {sentAnswer} = sharingStore.getOwnAnswer(gardenId);
    expect(describeAnswer(survey, sentAnswer)).toBe('Yes: Jul 3');
  }

  const answers = await fetchAnswers(creator, gardenId);
  expect(tallyDays(survey.days, answers)[0]).toMatchObject({
    day: '2027-07-03',
    yes: [TOKYO, 'Pacific/Honolulu'],
  });
});

test("a garden closes at the end of its deletion day in the creator's zone", async () => {
  expect(await createExpiry(7)).toBe('2027-06-08T14:59:59.000Z');
});

test('today + 45 is accepted in Tokyo at 07:00', async () => {
  expect(await createExpiry(45)).toBe('2027-07-15T22:00:00.000Z');
});

test('today + 45 is accepted from a phone whose clock is a day ahead', async () => {
  network.server.clockOffsetMs = -DAY_MS;

  expect(await createExpiry(45)).toBe('2027-07-14T22:00:00.000Z');
});

test('a deletion day that has passed on the server is named as the cause', async () => {
  network.server.clockOffsetMs = 10 * DAY_MS;

  await expect(createExpiry(7)).rejects.toMatchObject({code: 'expiry_in_past'});
});

test('a phone whose clock is past the expiry can still answer', async () => {
  const {gardenId, url} = await network.createGarden();
  setClock('2027-07-01 07:00');
  network.server.clockOffsetMs = -30 * DAY_MS;

  const {sharingStore} = await network.joinGarden(url);

  expect(sharingStore.canAnswer(sharingStore.getGarden(gardenId))).toBe(true);
});
