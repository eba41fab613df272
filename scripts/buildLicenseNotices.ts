// Collects the licence notices that About shows. Run `npm run build:phone`
// first: its source maps name the packages that the bundles contain.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';

import type { LicenseNotice } from '../content/credits/LicenseNotice';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'content/credits/licenseNotices.generated.json';
const SOURCE_MAP_DIRECTORY = 'dist/_expo/static/js';
const PACKAGE_PATH_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

const ASSET_LICENSES = [
  { name: 'Zen Maru Gothic', license: 'OFL-1.1', file: 'zen-maru-gothic.txt' },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    file: 'material-design-icons.txt',
  },
  { name: 'tohoku-f01', license: 'CC-BY-4.0', file: 'tohoku-f01.txt' },
  { name: 'CMU ARCTIC SLT', license: 'EST-2003', file: 'cmu-slt.txt' },
];

/** Joins hard-wrapped lines, so that paragraphs wrap to the screen's width. */
function readNoticeText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/^[ \t]*(\.|[-=]{3,})?[ \t]*\r?$/gm, '')
    .split(/\n{2,}/)
    .map(paragraph =>
      paragraph
        .trim()
        .replace(
          /\s*\n\s*(?=[-*] |\d+[.)] |\S+: |Copyright|[A-Z][a-z ]+ — )/g,
          '\0'
        )
        .replace(/\s+/g, ' ')
        .replaceAll('\0', '\n')
    )
    .filter(Boolean)
    .join('\n\n');
}

function listPackageDirectories(): string[] {
  const bundledDirectories = readdirSync(SOURCE_MAP_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(path => path.endsWith('.map'))
    .flatMap<string>(
      path =>
        JSON.parse(readFileSync(`${SOURCE_MAP_DIRECTORY}/${path}`, 'utf8'))
          .sources
    )
    .flatMap(source => PACKAGE_PATH_PATTERN.exec(source)?.[1] ?? []);
  // A dependency with only native code is in no source map.
  const directDirectories = Object.keys(dependencies).map(
    name => `node_modules/${name}`
  );
  return [...new Set([...directDirectories, ...bundledDirectories])];
}

function readPackageNotice(directory: string): LicenseNotice {
  const { name, license } = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8')
  );
  const text = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => readNoticeText(`${directory}/${fileName}`))
    .join('\n\n');
  return { name, license, text };
}

const assetNotices = ASSET_LICENSES.map(({ file, ...notice }) => ({
  ...notice,
  text: readNoticeText(`assets/licenses/${file}`),
}));
const noticesByName = new Map(
  listPackageDirectories()
    .map(readPackageNotice)
    .map(notice => [notice.name, notice])
);
const packageNotices = [...noticesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en')
);
writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ assetNotices, packageNotices }, null, 2)}\n`
);
