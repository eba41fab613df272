// Converts the article Markdown to the JSON that the app bundles. It runs at
// build time because marked's regular expressions are unverified on Hermes.
import { writeFileSync } from 'node:fs';

import { generateArticleFiles } from './articles/generateArticleFiles';

for (const [path, value] of Object.entries(generateArticleFiles())) {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);
  console.log(path);
}
