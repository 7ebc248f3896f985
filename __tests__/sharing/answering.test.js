import {parseShareLink} from '../../src/domain/share_link';
import {tallyVotes} from '../../src/domain/tallies';
import {
  createNetwork,
  fetchAnswers,
  submitDraft,
  SURVEYS,
} from '../../test/sharing/network';
import {restartStore} from '../../test/store';

const VOTE = {name: 'Aki', optionIndex: 0};

let network;
let creator;
let gardenId;
let url;

beforeEach(async () => {
  network = await createNetwork();
  ({creator, gardenId, url} = await network.createGarden());
});

async function failSubmission(invitee, failure, draft) {
  network.server.failure = failure;
  await expect(submitDraft(invitee, gardenId, draft)).rejects.toThrow();
  network.server.failure = null;
}

test('a lost reply, a retry and a change in a full garden count once', async () => {
  const invitee = await network.joinGarden(url);
  await failSubmission(invitee, 'lost_reply', VOTE);
  await submitDraft(invitee, gardenId, {});
  await network.addVotes(url, 9);

  await submitDraft(invitee, gardenId, {optionIndex: 1});

  const answers = await fetchAnswers(creator, gardenId);
  const ownAnswers = answers.filter(({name}) => name === 'Aki');
  expect(tallyVotes(SURVEYS.vote.options, ownAnswers)).toEqual([
    {label: 'Zoo', names: []},
    {label: 'Museum', names: ['Aki']},
  ]);
});

test('a retry after a restart counts once', async () => {
  const invitee = await network.joinGarden(url);
  await failSubmission(invitee, 'lost_reply', VOTE);

  await submitDraft(await restartStore(invitee.store), gardenId, {});

  expect(await fetchAnswers(creator, gardenId)).toHaveLength(1);
});

test('an unconfirmed answer that filled the garden can be retried', async () => {
  await network.addVotes(url, 9);
  const {sharingStore} = await network.joinGarden(url);
  await failSubmission({sharingStore}, 'lost_reply', VOTE);

  await sharingStore.refreshGarden(gardenId);

  expect(sharingStore.canAnswer(sharingStore.getGarden(gardenId))).toBe(true);
});

test('leaving and rejoining a garden replaces the earlier answer', async () => {
  const invitee = await network.answerGarden(url, VOTE);
  await invitee.sharingStore.removeGarden(gardenId);
  await invitee.sharingStore.joinGarden(parseShareLink(url));

  await submitDraft(invitee, gardenId, {optionIndex: 1});

  expect(await fetchAnswers(creator, gardenId)).toMatchObject([
    {optionIndex: 1},
  ]);
});

test('an answer that failed offline is not sent when the network returns', async () => {
  const invitee = await network.joinGarden(url);
  await failSubmission(invitee, 'offline', VOTE);

  await invitee.sharingStore.refreshGarden(gardenId);

  expect(await fetchAnswers(creator, gardenId)).toEqual([]);
});

test('an answer is not sent until its id is stored', async () => {
  const invitee = await network.joinGarden(url);
  invitee.services.storage.writeError = new Error('disk is full');

  await expect(submitDraft(invitee, gardenId, VOTE)).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(await fetchAnswers(creator, gardenId)).toEqual([]);
});

test('a draft survives a restart', async () => {
  const invitee = await network.joinGarden(url);
  invitee.sharingStore.editDraft(gardenId, {comment: 'Half a thought'});

  const {sharingStore} = await restartStore(invitee.store);

  expect(sharingStore.getDraft(gardenId).comment).toBe('Half a thought');
});

test('the next answer starts with the last name', async () => {
  const {sharingStore} = await network.answerGarden(url, VOTE);
  const otherGarden = await network.createGarden();

  await sharingStore.joinGarden(parseShareLink(otherGarden.url));

  expect(sharingStore.getDraft(otherGarden.gardenId).name).toBe('Aki');
});

test("an answer carries a creature's look and nothing of its note", async () => {
  const invitee = await network.joinGarden(url, {
    notes: [{title: 'Piano lesson', species: 'fox', stage: 'grown'}],
  });
  const sealBox = jest.spyOn(network.sodium, 'crypto_box_seal');

  await submitDraft(invitee, gardenId, VOTE);

  const sealedText = Buffer.from(sealBox.mock.calls[0][0]).toString();
  expect(JSON.parse(sealedText.replaceAll('\0', ''))).toEqual({
    ...VOTE,
    comment: '',
    appearance: {
      species: 'fox',
      stage: 'grown',
      palette: expect.any(Number),
      outfitId: null,
    },
  });
});
