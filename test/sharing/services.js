function createFakeKeychain() {
  return {
    secrets: new Map(),
    async getSecret(name) {
      return this.secrets.get(name) ?? null;
    },
    async setSecret(name, secret) {
      this.secrets.set(name, secret);
    },
    async deleteSecret(name) {
      this.secrets.delete(name);
    },
  };
}

export function createFakeLinks(initialUrl = null) {
  const listeners = new Set();
  return {
    sharedUrls: [],
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async shareUrl(url) {
      this.sharedUrls.push(url);
    },
    /** Delivers `url` as the system does to a running app. */
    emitUrl(url) {
      listeners.forEach(listener => listener(url));
    },
  };
}

/**
 * `api` and `sodium` come from network.js: both need WebAssembly in Node, which
 * the benchmarks' `--jitless` removes.
 */
export function createSharingServices() {
  return {keychain: createFakeKeychain(), links: createFakeLinks()};
}
