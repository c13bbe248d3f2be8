// Usage: npm run --silent replay -- FILE...   See docs/development.md for the formats.
import { readFileSync } from 'node:fs';

import { parseReplayInput } from './replayInput';
import { replayWatch } from './replayWatch';

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('usage: npm run --silent replay -- FILE...');
  process.exitCode = 1;
}

for (const filePath of filePaths) {
  try {
    // TextDecoder removes the byte order mark that some Windows editors write.
    const input = parseReplayInput(new TextDecoder().decode(readFileSync(filePath)));
    for (const event of replayWatch(input)) console.log(JSON.stringify({ file: filePath, ...event }));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
