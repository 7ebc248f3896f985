import {randomUUID} from 'node:crypto';
import {Cipher} from '../../src/api/Cipher';
import {buildGuestAppearance} from '../../src/domain/answers';
import {addDays, listDays} from '../../src/domain/dates';
import {parseShareLink} from '../../src/domain/share_link';
import {tallyVotes} from '../../src/domain/tallies';
import {createNetwork, fetchAnswers, SURVEYS} from '../../test/sharing/network';

const VOTE = {
  name: 'Mallory',
  appearance: buildGuestAppearance('seed'),
  optionIndex: 0,
  comment: '',
};

let network;
let cipher;

beforeEach(async () => {
  network = await createNetwork();
  cipher = new Cipher(network.sodium);
});

function listStoredResponses(gardenId) {
  return Array.from(network.server.responsesByGardenId.get(gardenId).values());
}

function getSealOptions({creator, gardenId, url}) {
  const {survey, boxPublicKey} = creator.sharingStore.getGarden(gardenId);
  const {key} = parseShareLink(url);
  return {responseId: randomUUID(), type: survey.type, boxPublicKey, key};
}

function encryptRawResponse(bytes, {responseId, key}) {
  const additionalData = `memoniwa:response:v1:${responseId}`;
  return {id: responseId, ...cipher.encryptBytes(bytes, additionalData, key)};
}

function changeFirstByte(response) {
  const bytes = cipher.decodeBase64(response.ciphertext);
  bytes[0] += 1;
  return {...response, ciphertext: cipher.encodeBase64(bytes)};
}

test("the link's key cannot open another invitee's answer", async () => {
  const {gardenId, url} = await network.createGarden();
  await network.answerGarden(url, {name: 'Hanako', optionIndex: 1});
  const [response] = listStoredResponses(gardenId);
  const {key} = parseShareLink(url);

  const innerBytes = cipher.decryptBytes(
    response,
    `memoniwa:response:v1:${response.id}`,
    key,
  );
  const {boxKeys} = cipher.deriveKeyPairs(key);

  expect(Buffer.from(innerBytes).includes('Hanako')).toBe(false);
  expect(cipher.openAnswer(response, {key, boxKeys})).toBeNull();
});

test("the link's key cannot list the answers", async () => {
  const {gardenId, url} = await network.createGarden();
  const {signingKeys} = cipher.deriveKeyPairs(parseShareLink(url).key);
  const {api} = network.createServices();

  const request = api.listResponses(gardenId, cipher.createSigner(signingKeys));

  await expect(request).rejects.toMatchObject({code: 'invalid_signature'});
});

const LONGEST_DAYS = listDays('2027-07-01', addDays('2027-07-01', 91));
const LONGEST_FIELDS = {name: 'あ'.repeat(40), comment: 'あ'.repeat(300)};

test.each([
  ['vote', SURVEYS.vote, {optionIndex: 0}, {optionIndex: 1}],
  ['note', SURVEYS.note, {text: 'a'}, {text: 'あ'.repeat(1000)}],
  [
    'list',
    SURVEYS.list,
    {itemsText: 'a'},
    {itemsText: `${'あ'.repeat(80)}\n`.repeat(50)},
  ],
  [
    'date pick',
    {...SURVEYS.datepick, days: LONGEST_DAYS},
    {},
    {marks: LONGEST_DAYS.map(() => 'maybe')},
  ],
])(
  'the shortest and the longest answer to a %s have the same length',
  async (_, survey, shortDraft, longDraft) => {
    const {gardenId, url} = await network.createGarden({survey});

    await network.answerGarden(url, {name: 'A', ...shortDraft});
    await network.answerGarden(url, {...LONGEST_FIELDS, ...longDraft});

    const [shortResponse, longResponse] = listStoredResponses(gardenId);
    expect(longResponse.ciphertext).toHaveLength(
      shortResponse.ciphertext.length,
    );
  },
);

test.each([
  [
    'has a changed byte',
    options => changeFirstByte(cipher.sealAnswer(VOTE, options)),
  ],
  [
    'is replayed under another id',
    options => ({...cipher.sealAnswer(VOTE, options), id: randomUUID()}),
  ],
  [
    'was written without the link',
    options => cipher.sealAnswer(VOTE, {...options, key: cipher.generateKey()}),
  ],
  [
    'is shorter than its tag',
    options => ({...cipher.sealAnswer(VOTE, options), ciphertext: 'AAAA'}),
  ],
  [
    'is shorter than a sealed box',
    options => encryptRawResponse(new Uint8Array(5), options),
  ],
  [
    'is not sealed',
    options => encryptRawResponse(new Uint8Array(500), options),
  ],
  ['holds no object', options => cipher.sealAnswer('Zoo', options)],
  [
    'names an option that does not exist',
    options => cipher.sealAnswer({...VOTE, optionIndex: 2}, options),
  ],
  [
    'has an object for a name',
    options => cipher.sealAnswer({...VOTE, name: {}}, options),
  ],
])(
  'a response that %s is unreadable and leaves the other tallies right',
  async (_, buildResponse) => {
    const garden = await network.createGarden();
    const {creator, gardenId, url} = garden;
    await network.answerGarden(url, {name: 'Aki', optionIndex: 0});
    await creator.services.api.saveResponse(
      gardenId,
      buildResponse(getSealOptions(garden)),
    );
    await network.answerGarden(url, {name: 'Ben', optionIndex: 1});

    const answers = await fetchAnswers(creator, gardenId);

    expect(creator.sharingStore.getResponses(gardenId)[1].answer).toBeNull();
    expect(tallyVotes(SURVEYS.vote.options, answers)).toEqual([
      {label: 'Zoo', names: ['Aki']},
      {label: 'Museum', names: ['Ben']},
    ]);
  },
);

test('an answer with a creature from a newer version still counts', async () => {
  const garden = await network.createGarden();
  const appearance = {...VOTE.appearance, species: 'yeti', outfitId: 'cape'};
  await garden.creator.services.api.saveResponse(
    garden.gardenId,
    cipher.sealAnswer({...VOTE, appearance}, getSealOptions(garden)),
  );

  const [answer] = await fetchAnswers(garden.creator, garden.gardenId);

  expect(answer.appearance).toMatchObject({species: 'rabbit', outfitId: null});
});

test('a garden from a newer version is refused as unsupported', async () => {
  const {gardenId, url} = await network.createGarden();
  Object.assign(
    network.server.gardens.get(gardenId),
    cipher.encryptContent('garden', {version: 2}, parseShareLink(url).key),
  );

  await expect(network.joinGarden(url)).rejects.toMatchObject({
    code: 'unsupported_content',
  });
});

test("a card's ciphertext does not pass for a garden's", () => {
  const key = cipher.generateKey();
  const envelope = cipher.encryptContent('card', {version: 1}, key);

  expect(() => cipher.decryptContent('garden', envelope, key)).toThrow(
    'key does not decrypt the garden',
  );
});

test('a poll decrypts only the answers that changed', async () => {
  const {creator, gardenId, url} = await network.createGarden();
  await network.addVotes(url, 3);
  await fetchAnswers(creator, gardenId);
  await network.answerGarden(url, {name: 'Aki', optionIndex: 1});
  const openSeal = jest.spyOn(network.sodium, 'crypto_box_seal_open');

  const answers = await fetchAnswers(creator, gardenId);

  expect(answers).toHaveLength(4);
  expect(openSeal).toHaveBeenCalledTimes(1);
});
