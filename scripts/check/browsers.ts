import { readFileSync } from 'node:fs';
import { OLDEST_BROWSERS, type Browser } from '@/scripts/build/oldestBrowsers';
import { listApiUses } from './browsers/apis';
import { isUnsupported } from './browsers/compatibility';
import { listCssFeatures } from './browsers/css';
import { findUnsupportedSyntax } from './browsers/syntax';
import { listBuiltFiles, listSourceFiles } from './buildOutput';
import { runChecks } from './runChecks';

interface Build {
  name: string;
  directory: string;
  browsers: Browser[];
}

const BUILDS: Build[] = [
  { name: 'pages', directory: 'dist/pages', browsers: OLDEST_BROWSERS.pages },
  { name: 'app', directory: 'dist/app/_expo/static/js/web', browsers: OLDEST_BROWSERS.app },
];

/** Prefixes of the features that the code works without. */
const OPTIONAL_FEATURES = [
  'api.Navigator.wakeLock',
  'api.WakeLock',
  'api.Window.navigation',
  'api.Navigation',
  'api.NavigateEvent',
  'api.Document.exitFullscreen',
  'api.Document.fullscreenElement',
  'api.Element.requestFullscreen',
  'css.properties.color-scheme',
  'css.properties.container-type',
  'css.properties.zoom',
  'css.selectors.focus-visible',
];

const isOptional = (feature: string) => OPTIONAL_FEATURES.some((name) => feature.startsWith(name));

const isOwnCode = (file: string) => /\.tsx?$/.test(file) && !file.startsWith('node_modules/');

function checkBuild({ directory, browsers }: Build): string | null {
  const scripts = listBuiltFiles(directory, /\.js$/);
  const sources = scripts.flatMap(listSourceFiles);
  const apiUses = listApiUses(sources.filter(isOwnCode));
  if (apiUses.length === 0) return `the source maps in ${directory} name no file of the project`;
  const cssUses = listBuiltFiles(directory, /\.css$/).flatMap((file) =>
    listCssFeatures(readFileSync(file, 'utf8')).map((feature) => ({ feature, file })),
  );
  const requiredUses = [...apiUses, ...cssUses].filter(({ feature }) => !isOptional(feature));

  const problems = new Set<string>();
  for (const browser of browsers) {
    const label = `${browser.name} ${browser.version}`;
    for (const { feature, file } of requiredUses)
      if (isUnsupported(feature, browser)) problems.add(`${file}: ${label} lacks ${feature}`);
    for (const script of scripts) {
      const excerpt = findUnsupportedSyntax(readFileSync(script, 'utf8'), browser);
      if (excerpt) problems.add(`${script}: ${label} cannot parse ${excerpt}`);
    }
  }
  return problems.size > 0 ? ['', ...problems].join('\n  ') : null;
}

const buildName = process.argv[2];
const builds = BUILDS.filter(({ name }) => !buildName || name === buildName);
if (builds.length === 0) throw new Error(`Unknown build "${buildName}": expected pages or app`);
void runChecks(builds.map((build) => [build.name, () => checkBuild(build)]));
