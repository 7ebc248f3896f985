const path = require('node:path');

// Not the ports of `npm run dev`, so that both can run at once.
const API_PORT = process.env.E2E_API_PORT ?? '8100';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8181';

const API_DIRECTORY = path.join(__dirname, '..', 'build', 'e2e');

module.exports = {
  API_DATABASE_PATH: path.join(API_DIRECTORY, 'api.sqlite3'),
  API_DIRECTORY,
  API_LOG_PATH: path.join(API_DIRECTORY, 'api.log'),
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://localhost:${PREVIEW_PORT}`,
};
