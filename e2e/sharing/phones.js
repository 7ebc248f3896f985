import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test as baseTest, expect} from '@playwright/test';
import {base58} from '@scure/base';
import {
  API_DATABASE_PATH,
  API_DIRECTORY,
  API_LOG_PATH,
  API_URL,
} from '../environment';
import {getButton, openPreview} from '../preview';

/** Returns the server's log and database, with SQLite's journal files. */
function readServerFiles() {
  const databasePaths = readdirSync(API_DIRECTORY)
    .map(fileName => path.join(API_DIRECTORY, fileName))
    .filter(filePath => filePath.startsWith(API_DATABASE_PATH));
  return {
    log: readFileSync(API_LOG_PATH),
    database: Buffer.concat(
      databasePaths.map(filePath => readFileSync(filePath)),
    ),
  };
}

// Bodies carry bytes in base64, which would hide plaintext from a search.
function listRequestBytes(request) {
  const body = request.postData() ?? '{}';
  return [
    Buffer.from(request.url() + JSON.stringify(request.headers()) + body),
    ...Object.values(JSON.parse(body)).map(value =>
      Buffer.from(value, 'base64'),
    ),
  ];
}

function listKeyEncodings(key) {
  const bytes = Buffer.from(key);
  return [
    bytes,
    base58.encode(bytes),
    ...['base64', 'base64url', 'hex'].map(encoding => bytes.toString(encoding)),
  ];
}

async function readKeychain(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return entries
    .filter(([name]) => name.startsWith('keychain:'))
    .flatMap(([, entry]) => Object.values(JSON.parse(entry)))
    .filter(secret => secret !== null)
    .map(secret => Buffer.from(secret, 'base64'));
}

/** Browser contexts that share nothing but the real server. */
class Phones {
  pages = [];
  requestBytes = [];
  errorMessages = [];

  constructor(browser) {
    this.browser = browser;
  }

  /** Starts the app in a new context, and opens `url` in it if one is given. */
  async startPhone(url) {
    const page = await this.browser.newPage();
    this.pages.push(page);
    page.on('pageerror', error => this.errorMessages.push(error.message));
    page.on('request', request => {
      if (request.url().startsWith(API_URL)) {
        this.requestBytes.push(...listRequestBytes(request));
      }
    });
    await (url ? page.goto(`/preview?link=${url}`) : openPreview(page));
    return page;
  }

  /** Fails if the server has seen any of `texts`, a key or a seed. */
  async expectNoLeak(url, texts) {
    const [linkPath, linkKey] = url.split('#');
    const id = path.basename(linkPath);
    const storedKeys = await Promise.all(this.pages.map(readKeychain));
    const keys = [base58.decode(linkKey), ...storedKeys.flat()];
    const secrets = [...texts, ...keys.flatMap(listKeyEncodings)];
    const sources = {
      requests: Buffer.concat(this.requestBytes),
      ...readServerFiles(),
    };

    for (const [name, bytes] of Object.entries(sources)) {
      // Finding the id's last group proves that the right bytes are searched.
      expect(bytes.includes(id.slice(-12)), `id in ${name}`).toBe(true);
      expect(
        secrets.filter(secret => bytes.includes(secret)),
        `secrets in ${name}`,
      ).toEqual([]);
    }
  }
}

export const test = baseTest.extend({
  phones: async ({browser}, runTest) => {
    const phones = new Phones(browser);
    await runTest(phones);
    await Promise.all(phones.pages.map(page => page.close()));
    expect(phones.errorMessages).toEqual([]);
  },
});

export async function copyLink(page) {
  await getButton(page, 'Copy link').click();
  await getButton(page, 'Copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}
