import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {HOME_GARDEN_ID} from '../../src/domain/gardens';
import {parseShareLink} from '../../src/domain/share_link';
import {changeText, openTab, pressButton} from '../../test/render_app';
import {createNetwork, fetchAnswers, SURVEYS} from '../../test/sharing/network';
import {pressRole, renderLink, renderPhone} from '../../test/sharing/screens';

let network;

beforeEach(async () => {
  network = await createNetwork();
});

async function renderInvitee({survey = SURVEYS.vote, notes} = {}) {
  const {creator, gardenId, url} = await network.createGarden({survey});
  const context = await renderLink(network, url, {notes});
  changeText('Your name', 'Aki');
  return {...context, getAnswers: () => fetchAnswers(creator, gardenId)};
}

async function sendVote(user, option) {
  await pressRole(user, 'radio', option);
  await pressButton(user, 'Send answer');
}

async function renderLayout({areNotesReadable}) {
  const creator = await network.startPhone({
    notes: [
      {title: 'Picnic', body: 'Bring a hat', species: 'fox', stage: 'grown'},
    ],
  });
  const {url} = await network.createGarden(
    {
      sourceGardenId: HOME_GARDEN_ID,
      readableNoteIds: areNotesReadable ? creator.noteIds : [],
    },
    creator,
  );
  const context = await renderLink(network, url);
  await pressRole(context.user, 'tab', 'Garden');
  return context;
}

test('a joined garden opened offline shows the banner and disables answering', async () => {
  const {url} = await network.createGarden();
  const {user} = await renderPhone(network, {
    prepareStore: store => store.sharingStore.joinGarden(parseShareLink(url)),
  });
  network.server.failure = 'offline';

  await openTab(user, 'Shared');
  await pressButton(user, /^Where to\?/);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Zoo'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Send answer'})).toBeDisabled();
});

test('an answer typed before going offline can be sent afterwards', async () => {
  const {getAnswers, user} = await renderInvitee({survey: SURVEYS.note});
  changeText('Your answer', 'Peanuts');
  network.server.failure = 'offline';
  await pressButton(user, 'Send answer');
  network.server.failure = null;

  await pressButton(user, 'Try again');
  await pressButton(user, 'Send answer');

  expect(await getAnswers()).toMatchObject([{name: 'Aki', text: 'Peanuts'}]);
});

test('going offline is announced', async () => {
  const {user} = await renderInvitee();
  AccessibilityInfo.announceForAccessibility.mockClear();
  network.server.failure = 'offline';

  await sendVote(user, 'Zoo');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "You're offline",
  );
});

test('a sent answer can be changed', async () => {
  const {getAnswers, user} = await renderInvitee();
  await sendVote(user, 'Zoo');

  await pressButton(user, 'Change answer');
  await sendVote(user, 'Museum');

  expect(await getAnswers()).toMatchObject([{optionIndex: 1}]);
});

test('one tap marks a day yes, and two mark it if need be', async () => {
  const {getAnswers, user} = await renderInvitee({survey: SURVEYS.datepick});

  await pressButton(user, /July 2, 2027/);
  await pressButton(user, /July 3, 2027/);
  await pressButton(user, /July 3, 2027/);
  await pressButton(user, 'Send answer');

  expect(await getAnswers()).toMatchObject([{marks: ['yes', 'maybe', 'no']}]);
});

test("the invitee's chosen creature carries the answer", async () => {
  const {getAnswers, user} = await renderInvitee({
    notes: [
      {title: 'Old', species: 'frog', stage: 'grown', updatedAt: 1},
      {title: 'New', species: 'fox', stage: 'grown'},
    ],
  });

  await pressRole(user, 'radio', 'Puddle Frog');
  await sendVote(user, 'Zoo');

  expect(await getAnswers()).toMatchObject([{appearance: {species: 'frog'}}]);
});

test('a newly hatched creature can carry the answer', async () => {
  const {getAnswers, user} = await renderInvitee({
    notes: [{title: 'Old', stage: 'elder'}],
  });

  await pressButton(user, 'Hatch a new creature');
  await sendVote(user, 'Zoo');

  expect(await getAnswers()).toMatchObject([
    {appearance: {stage: 'hatchling'}},
  ]);
});

test('an answer past its limit is refused at the field', async () => {
  const {getAnswers, user} = await renderInvitee({survey: SURVEYS.note});
  changeText('Your answer', 'a'.repeat(1001));

  await pressButton(user, 'Send answer');

  expect(screen.getByText('Use up to 1,000 characters.')).toBeOnTheScreen();
  expect(await getAnswers()).toEqual([]);
});

test.each([
  ['409', 'This garden is full.'],
  ['410', 'This garden has closed.'],
])('a %s says "%s" and keeps the answer', async (failure, message) => {
  const {user} = await renderInvitee();
  network.server.failure = failure;

  await sendVote(user, 'Zoo');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Zoo'})).toBeChecked();
});

test("an invitee sees the creator's creatures without their notes", async () => {
  await renderLayout({areNotesReadable: false});

  expect(screen.getByRole('img', {name: 'Maple Fox'})).toBeOnTheScreen();
  expect(screen.queryByText('Picnic')).toBeNull();
});

test('an invitee can read a note that the creator made readable', async () => {
  const {user} = await renderLayout({areNotesReadable: true});

  await pressButton(user, 'Picnic, Maple Fox');

  expect(await screen.findByText('Bring a hat')).toBeOnTheScreen();
});
