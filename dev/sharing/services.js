import {v4} from 'uuid';
import {createApiClient} from '../../src/api/client';
import {MemoryServer} from './MemoryServer';
import {loadSodium} from './sodium';

// A browser has no keychain, so the preview's keys lie in localStorage.
const keychain = {
  getSecret: async name => localStorage.getItem(`keychain:${name}`),
  setSecret: async (name, secret) =>
    localStorage.setItem(`keychain:${name}`, secret),
  deleteSecret: async name => localStorage.removeItem(`keychain:${name}`),
};

function createLinks(parameters) {
  // In `?link=https://host/g/ID#KEY`, the key becomes the page's own fragment.
  const link = parameters.get('link');
  return {
    getInitialUrl: async () => link && link + window.location.hash,
    subscribe(listener) {
      window.openLink = listener;
      return () => delete window.openLink;
    },
    shareUrl: url => navigator.clipboard.writeText(url),
  };
}

function createMemoryApi(sodium, parameters) {
  const server = new MemoryServer({sodium, generateId: v4});
  server.failure = parameters.get('failure');
  window.memoryServer = server;
  return createApiClient({adapter: server.adapter});
}

/** docs/sharing.md lists the preview's query `parameters`. */
export async function createSharingServices(parameters) {
  const sodium = await loadSodium();
  const api =
    parameters.get('api') === 'memory'
      ? createMemoryApi(sodium, parameters)
      : createApiClient();
  return {api, keychain, links: createLinks(parameters), sodium};
}
