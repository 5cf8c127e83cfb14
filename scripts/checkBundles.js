// Fails the build when a bundle in dist/ holds development code, or an unused font ships.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test)\//;
// Four weights of Inter, and MaterialIcons.
const EXPECTED_FONT_COUNT = 5;

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function checkBundle(platform) {
  const directory = path.join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  const { sources } = readJson(path.join(directory, sourceMapName));
  if (!sources.some((source) => /^\/?src\/engine\//.test(source))) {
    throw new Error(`The ${platform} source map lists no file of src/engine/.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }

  const { assets } = readJson('dist/metadata.json').fileMetadata[platform];
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  if (fontCount !== EXPECTED_FONT_COUNT) {
    throw new Error(
      `The ${platform} build has ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}.`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/; ${fontCount} fonts`);
}

PLATFORMS.forEach(checkBundle);
