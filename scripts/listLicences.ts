// Writes the licence list of the About screen from the app's direct dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/features/about/licences.json';
/** The text of CC0 has a line that starts with "Copyright and Related Rights". */
const COPYRIGHT_PATTERN = /^\s*Copyright (?!and ).*/m;
/** For the packages that have a licence file but no `license` field. */
const UNDECLARED_LICENCES: Readonly<Record<string, string>> = { suncalc: 'BSD-2-Clause' };

function readNotice(packageName: string): string {
  const directory = path.join('node_modules', packageName);
  const manifest = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as { license?: string };
  const licence = manifest.license ?? UNDECLARED_LICENCES[packageName];
  if (!licence) throw new Error(`${packageName} has no license field and no entry in UNDECLARED_LICENCES`);
  const copyrightLines = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap(
      (fileName) => COPYRIGHT_PATTERN.exec(readFileSync(path.join(directory, fileName), 'utf8'))?.[0].trim() ?? [],
    );
  return [licence, ...copyrightLines].join('\n');
}

const licences = Object.keys(dependencies).map((name) => ({ name, notice: readNotice(name) }));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
