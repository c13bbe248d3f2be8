// Writes the licence list of the About screen from the app's direct dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/features/about/licences.json';

function readNotice(packageName: string): string {
  const directory = path.join('node_modules', packageName);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as { license: string };
  const copyrightLines = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap(
      (fileName) => /^\s*Copyright .*/m.exec(readFileSync(path.join(directory, fileName), 'utf8'))?.[0].trim() ?? [],
    );
  return [license, ...copyrightLines].join('\n');
}

const licences = Object.keys(dependencies).map((name) => ({ name, notice: readNotice(name) }));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
