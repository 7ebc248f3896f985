import {expect} from '@playwright/test';
import {getButton, getCreature, selectMenuItem, startNote} from './preview';
import {copyLink, test} from './sharing/phones';

// Every text is long enough that random bytes never hold it by chance.
const QUESTION = 'What about the class picnic?';
const NAMES = ['Akiko Tanaka', 'Benedict Okafor', '鈴木はるとの母'];

function fillField(page, label, text) {
  return page.getByLabel(label, {exact: true}).fill(text);
}

/** Creates a garden, has three invitees answer, and resolves to its results. */
async function collectAnswers(phones, {template, fillSurvey, fillAnswer}) {
  const creator = await phones.startPhone();
  await creator.getByRole('tab', {name: 'Shared'}).click();
  await getButton(creator, 'New shared garden').click();
  await creator.getByRole('radio', {name: template}).click();
  await fillField(creator, 'Question', QUESTION);
  await fillSurvey?.(creator);
  await getButton(creator, 'Create garden').click();
  const url = await copyLink(creator);

  for (const [index, name] of NAMES.entries()) {
    const invitee = await phones.startPhone(url);
    await fillField(invitee, 'Your name', name);
    await expect(invitee.getByRole('heading', {name: QUESTION})).toBeVisible();
    await fillAnswer(invitee, index);
    await getButton(invitee, 'Send answer').click();
    await expect(invitee.getByText('Your answer has been sent.')).toBeVisible();
  }
  await expect(creator.getByText('Answers: 3 of 40')).toBeVisible();
  return {creator, url};
}

test('three invitees vote, and the server learns nothing', async ({phones}) => {
  const options = ['Riverside park', 'Science museum'];

  const {creator, url} = await collectAnswers(phones, {
    template: 'Vote',
    fillSurvey: page =>
      fillField(page, 'Options, one per line', options.join('\n')),
    fillAnswer: (page, index) =>
      page.getByRole('radio', {name: options[index % 2]}).click(),
  });

  await expect(getButton(creator, 'Riverside park, 2 people')).toBeVisible();
  await expect(getButton(creator, 'Science museum, 1 person')).toBeVisible();
  await phones.expectNoLeak(url, [QUESTION, ...NAMES, ...options]);
});

test('three invitees pick dates, and the server learns nothing', async ({
  phones,
}) => {
  const year = new Date().getFullYear() + 1;
  const comment = 'Afternoons are best';
  const tappedDays = [
    [2, 3],
    [3, 4],
    [3, 3],
  ];

  const {creator, url} = await collectAnswers(phones, {
    template: 'Date pick',
    async fillSurvey(page) {
      await fillField(page, 'First day', `${year}-06-28`);
      await fillField(page, 'Last day', `${year}-07-05`);
    },
    async fillAnswer(page, index) {
      for (const day of tappedDays[index]) {
        await page.getByRole('button', {name: `July ${day}, ${year}`}).click();
      }
      await fillField(page, 'Comment (optional)', comment);
    },
  });

  await expect(creator.getByTestId('best-days')).toContainText('Jul 3');
  await expect(creator.getByText('2 yes · 1 if need be')).toBeVisible();
  await phones.expectNoLeak(url, [
    QUESTION,
    ...NAMES,
    comment,
    `${year}-07-03`,
  ]);
});

test('three invitees send lists, and the server learns nothing', async ({
  phones,
}) => {
  const lists = [
    'Paper plates\nOrange juice',
    '- paper plates',
    'Picnic blanket',
  ];

  const {creator, url} = await collectAnswers(phones, {
    template: 'Answer list',
    fillAnswer: (page, index) =>
      fillField(page, 'Items, one per line', lists[index]),
  });

  await expect(getButton(creator, 'Paper plates, 2 people')).toBeVisible();
  await phones.expectNoLeak(url, [
    QUESTION,
    ...NAMES,
    'aper plates',
    'Orange juice',
    'Picnic blanket',
  ]);
});

test('three invitees send notes, and the server learns nothing', async ({
  phones,
}) => {
  const notes = [
    'Allergic to peanuts',
    'We will be late',
    'たのしみにしています',
  ];

  const {creator, url} = await collectAnswers(phones, {
    template: 'Answer note',
    fillAnswer: (page, index) => fillField(page, 'Your answer', notes[index]),
  });
  await creator.getByRole('tab', {name: 'Garden'}).click();
  await getCreature(creator, NAMES[1]).click();

  await expect(creator.getByText(notes[1])).toBeVisible();
  await phones.expectNoLeak(url, [QUESTION, ...NAMES, ...notes]);
});

test("a card reaches the recipient's garden, and the server learns nothing", async ({
  phones,
}) => {
  const sender = await phones.startPhone();
  await startNote(sender, 'Text');
  await fillField(sender, 'Note', 'Curry with two onions');
  await getButton(sender, 'Share as a card').click();
  await getButton(sender, 'Create link').click();
  const url = await copyLink(sender);

  const recipient = await phones.startPhone(url);
  await getButton(recipient, 'Save to my garden').click();
  await getButton(recipient, 'Back').click();

  await expect(getCreature(recipient, 'Curry with two onions')).toBeVisible();
  await phones.expectNoLeak(url, ['Curry with two onions']);
});

test("a relative's request arrives in the open family list", async ({
  phones,
}) => {
  const owner = await phones.startPhone();
  await startNote(owner, 'List');
  await selectMenuItem(owner, 'Note options', 'Ask the family');
  await getButton(owner, 'Create link').click();
  const url = await copyLink(owner);
  await getButton(owner, 'Done').last().click();

  const relative = await phones.startPhone(url);
  await fillField(relative, 'Your name', NAMES[0]);
  await fillField(relative, 'Items, one per line', 'Silken tofu');
  await getButton(relative, 'Send request').click();

  await expect(
    owner.getByRole('checkbox', {name: 'Silken tofu'}),
  ).toBeVisible();
  await expect(owner.getByText(NAMES[0])).toBeVisible();
});
