import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

let manifest;

beforeAll(() => {
  const parameters = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, parameters, { cwd: PROJECT_DIRECTORY });
  manifest = JSON.parse(output)._internal.modResults.android.manifest.manifest;
});

test('the manifest turns backup off and names the extraction rules', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'the rules exclude the database from %s',
  (section) => {
    const rules = readFileSync(
      path.join(PROJECT_DIRECTORY, 'plugins/data_extraction_rules.xml'),
      'utf8',
    );

    expect(rules).toMatch(
      new RegExp(`<${section}>.*<exclude domain="database" path="." />.*</${section}>`, 's'),
    );
  },
);

test('the manifest requests only the internet permission', () => {
  const requestedPermissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(requestedPermissions).toEqual(['android.permission.INTERNET']);
});
