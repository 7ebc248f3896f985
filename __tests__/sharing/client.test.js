import {createApiClient} from '../../src/api/client';

function createClient(response) {
  const adapter = jest.fn(async () => ({headers: {}, ...response}));
  const api = createApiClient({serverUrl: 'https://memoniwa.test/', adapter});
  return {adapter, api};
}

test('requests go to the configured server with a 10-second timeout', async () => {
  const {adapter, api} = createClient({status: 200, data: '{"status":"ok"}'});

  await api.fetchServerTime();

  expect(adapter.mock.calls[0][0]).toMatchObject({
    baseURL: 'https://memoniwa.test',
    url: '/health',
    timeout: 10_000,
  });
});

test.each([200, 404, 410, 502])(
  "a proxy's HTML page with status %i is a server error",
  async status => {
    const {api} = createClient({status, data: '<html>Sign in</html>'});

    await expect(
      api.deleteGarden('id', () => 'signature'),
    ).rejects.toMatchObject({
      code: 'server_error',
    });
  },
);
