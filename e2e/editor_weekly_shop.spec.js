import {expect} from '@playwright/test';
import {getCheckbox, getField, pasteText} from './editor_page';
import {
  getButton,
  getCreature,
  openPreview,
  selectMenuItem,
  test,
} from './preview';

test.use({
  locale: 'ja-JP',
  timezoneId: 'Asia/Tokyo',
  viewport: {width: 320, height: 568},
});

async function openNotification(page, expectedText) {
  const notification = page.getByTestId('notification');
  await expect(notification).toContainText(expectedText);
  await notification.getByRole('button', {name: /^買い物/}).click();
}

async function checkItems(page) {
  await getCheckbox(page, '牛乳').check();
  await getCheckbox(page, '卵').check();
}

test('three weekly shops in Japanese, offline', async ({page, context}) => {
  await test.step('write the list, with a time and a place', async () => {
    await page.clock.setSystemTime('2027-06-04T20:00+09:00');
    await openPreview(page);
    await context.setOffline(true);
    await getButton(page, 'メモを追加').click();
    await getButton(page, 'リスト').click();
    await getField(page, 'タイトル').click();
    await pasteText(page, '買い物\n・牛乳\n・卵');
    await getButton(page, '時刻を追加').click();
    await page.getByRole('radio', {name: '明日の朝'}).click();
    await getButton(page, '保存').click();
    await getButton(page, '場所を追加').click();
    await getButton(page, 'いまいる場所').click();
    await getField(page, '名前').fill('スーパー');
    await getButton(page, '保存').click();
    await getButton(page, '戻る').click();
  });

  await test.step('week 1: shop, refill the list and repeat the time', async () => {
    await page.clock.setSystemTime('2027-06-05T09:00+09:00');
    await openNotification(page, '牛乳、卵');
    await checkItems(page);
    await getButton(page, 'チェック済みの2個を消す').click();
    await getField(page, '項目を追加').fill('ぎゅう');
    await getButton(page, '牛乳を追加').click();
    await getField(page, '項目を追加').fill('たま');
    await getButton(page, '卵を追加').click();
    await page.getByRole('button', {name: /^時刻でお知らせ/}).click();
    await page.getByRole('radio', {name: '次の土曜 09:00'}).click();
    await getButton(page, '保存').click();
    await getButton(page, '戻る').click();
  });

  await test.step('week 2: shop, then uncheck everything', async () => {
    await page.clock.setSystemTime('2027-06-12T09:00+09:00');
    await openNotification(page, '牛乳、卵');
    await checkItems(page);
    await selectMenuItem(page, 'メモのメニュー', 'チェックをすべて外す');
    await getButton(page, '戻る').click();
    await expect(getCreature(page, '買い物')).toBeVisible();
  });

  await test.step('week 3: arrive, and accept the offered staples', async () => {
    await page.clock.setSystemTime('2027-06-19T11:00+09:00');
    await selectMenuItem(page, 'Simulate arriving', 'Arrive at スーパー');
    await openNotification(page, 'スーパーの近くです');
    await checkItems(page);
    await getButton(page, '定番').click();
    await getButton(page, '卵を定番に登録').click();
    await getButton(page, '卵').click();
    await expect(getButton(page, '卵、追加済み')).toBeVisible();
  });
});
