import { readFileSync } from 'node:fs';
import ts from 'typescript';

const FILE_NAME = require.resolve('../../../src/lib/watch/alarmPolicy.ts');
const SOURCE = readFileSync(FILE_NAME, 'utf8');

function listCompileErrors(source) {
  const options = { strict: true, lib: ['lib.es5.d.ts'], types: [], skipLibCheck: true };
  const host = ts.createCompilerHost(options);
  host.readFile = (fileName) => (fileName === FILE_NAME ? source : ts.sys.readFile(fileName));
  const diagnostics = ts.getPreEmitDiagnostics(ts.createProgram([FILE_NAME], options, host));
  return diagnostics.map(({ messageText }) => ts.flattenDiagnosticMessageText(messageText, '\n'));
}

test('the policy table compiles', () => {
  expect(listCompileErrors(SOURCE)).toEqual([]);
});

test('a new alarm kind does not compile without a policy', () => {
  const source = SOURCE.replace('ALARM_KINDS = [', "ALARM_KINDS = ['depth',");
  expect(listCompileErrors(source)).toEqual([expect.stringContaining("Property 'depth' is missing")]);
});
