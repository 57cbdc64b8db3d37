import { spawnSync } from 'node:child_process';

/** Lints `source` as if it were the file `filePath`, and returns the ids of the violated rules. */
function listViolatedRules(filePath, source) {
  const args = [
    'node_modules/eslint/bin/eslint.js',
    '--format=json',
    '--stdin',
    `--stdin-filename=${filePath}`,
  ];
  const { stdout } = spawnSync(process.execPath, args, { input: source, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['services/example.ts', "void fetch('/');", 'no-restricted-syntax'],
  ['services/example.ts', 'void Location.reverseGeocodeAsync();', 'no-restricted-syntax'],
  ['services/example.ts', 'console.log(position);', 'no-console'],
  ['services/example.ts', "import '@/dev/controls';", 'import/no-restricted-paths'],
  ['domain/example.ts', "import '@/services/appServices';", 'import/no-restricted-paths'],
])('in %s, `%s` violates %s', (filePath, source, ruleId) => {
  expect(listViolatedRules(filePath, source)).toContain(ruleId);
});
