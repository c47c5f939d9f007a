// Writes the licences of the app's direct dependencies, which the Licences screen shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

const ROOT_DIRECTORY = join(__dirname, '..');
const OUTPUT_PATH = join(ROOT_DIRECTORY, 'src/pages/account/licences/model/packages.json');

function readLicence(name: string): { name: string; licence: string; text: string } {
  const directory = join(ROOT_DIRECTORY, 'node_modules', name);
  const readFile = (fileName: string): string => readFileSync(join(directory, fileName), 'utf8');
  const licenceFileNames = readdirSync(directory).filter((fileName) =>
    /^(licen[cs]e|notice)/i.test(fileName),
  );
  // Hard line wraps are removed, since a phone's lines are shorter.
  const paragraphs = licenceFileNames.flatMap((fileName) =>
    readFile(fileName)
      .trim()
      .split(/\n\s*\n/),
  );
  return {
    name,
    licence: JSON.parse(readFile('package.json')).license ?? '',
    text: paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n'),
  };
}

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(Object.keys(dependencies).map(readLicence), null, 2)}\n`,
);
