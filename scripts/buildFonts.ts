// Subsets Zen Maru Gothic to Latin, kana, JIS level 1 and the app's own text.
import { readFile, readdir, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = 'node_modules/@expo-google-fonts/zen-maru-gothic';
const FONT_FILES = {
  'ZenMaruGothic-Medium.ttf': '500Medium/ZenMaruGothic_500Medium.ttf',
  'ZenMaruGothic-Bold.ttf': '700Bold/ZenMaruGothic_700Bold.ttf',
};

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Rows 1 to 5 hold symbols and kana; rows 16 to 47 hold level 1 kanji. */
function getJisCharacters(): string {
  const rows = [...createRange(1, 5), ...createRange(16, 47)];
  const bytes = rows.flatMap(row =>
    createRange(1, 94).flatMap(cell => [0xa0 + row, 0xa0 + cell])
  );
  return new TextDecoder('euc-jp').decode(Uint8Array.from(bytes));
}

async function readContentText(): Promise<string> {
  const paths = await readdir('content', { recursive: true });
  const texts = await Promise.all(
    paths
      .filter(path => /\.(ts|md)$/.test(path))
      .map(path => readFile(`content/${path}`, 'utf8'))
  );
  return texts.join('');
}

async function buildFonts(): Promise<void> {
  const latinCharacters = String.fromCodePoint(...createRange(0x20, 0x17f));
  const characters =
    latinCharacters + getJisCharacters() + (await readContentText());
  for (const [fileName, sourcePath] of Object.entries(FONT_FILES)) {
    const font = await readFile(`${SOURCE_DIRECTORY}/${sourcePath}`);
    const subset = await subsetFont(font, characters, { targetFormat: 'sfnt' });
    await writeFile(`assets/fonts/${fileName}`, subset);
  }
}

void buildFonts();
