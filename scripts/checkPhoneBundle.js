// Fails when an exported phone bundle contains a development-only module.
const { readFileSync, readdirSync } = require('node:fs');

const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|e2e|scripts)\//;

for (const platform of ['android', 'ios']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const sources = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(
      fileName =>
        JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')).sources
    );

  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /app/App.tsx`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_PATH_PATTERN.test(source)
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}`
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
