import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const DOMAIN_DIRECTORY = path.join(__dirname, '../../src/domain');

test('every domain module loads in plain Node', () => {
  const script = fs
    .readdirSync(DOMAIN_DIRECTORY)
    .map(fileName => `import './${fileName}';`)
    .join('\n');

  const {status, stderr} = spawnSync(
    process.execPath,
    ['--no-warnings', '--input-type=module', '--eval', script],
    {cwd: DOMAIN_DIRECTORY, encoding: 'utf8'},
  );

  expect({status, stderr}).toEqual({status: 0, stderr: ''});
});
