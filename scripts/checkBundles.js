/** Checks what the release bundles that check-native.sh wrote do and do not contain. */

import fs from 'fs';
import path from 'path';
import { PROJECT_ROOT } from '../dev/environment';
import logins from '../dev/logins.json';
import { dependencies } from '../package.json';

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|e2e|benchmarks|scripts)\/|^src\/.*\.test\.js$/;

const [outputDirectory] = process.argv.slice(2);
const readOutput = name =>
  fs.readFileSync(path.join(outputDirectory, name), 'utf8');

const listPeerDependencies = name =>
  Object.keys(
    JSON.parse(fs.readFileSync(`node_modules/${name}/package.json`, 'utf8'))
      .peerDependencies ?? {},
  );

const findProblems = platform => {
  const sources = JSON.parse(readOutput(`${platform}.js.map`)).sources.map(
    source => path.relative(PROJECT_ROOT, source),
  );
  const bundledNames = Object.keys(dependencies).filter(name =>
    sources.some(source => source.startsWith(`node_modules/${name}/`)),
  );
  const usedNames = [
    ...bundledNames,
    ...bundledNames.flatMap(listPeerDependencies),
  ];
  return [
    ...sources
      .filter(source => DEVELOPMENT_PATH_PATTERN.test(source))
      .map(source => `contains ${source}`),
    ...Object.keys(dependencies)
      .filter(name => !usedNames.includes(name))
      .map(name => `does not use dependency ${name}`),
    ...(readOutput(`${platform}.js`).includes(logins.password)
      ? ['contains the test password']
      : []),
  ].map(problem => `The ${platform} bundle ${problem}`);
};

const problems = ['android', 'ios'].flatMap(findProblems);
console.log(
  problems.join('\n') ||
    'The release bundles hold no development code, test login or unused dependency.',
);
process.exitCode = problems.length > 0 ? 1 : 0;
