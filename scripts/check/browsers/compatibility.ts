import compatData, { type Identifier } from '@mdn/browser-compat-data';
import type { Browser } from '@/scripts/build/oldestBrowsers';

function findFeature(featurePath: string): Identifier | undefined {
  const { api, css, javascript } = compatData;
  const root: Identifier = { api, css, javascript };
  return featurePath.split('.').reduce<Identifier | undefined>((node, key) => node?.[key], root);
}

/** Whether MDN's data has an entry at `featurePath`, such as `css.properties.inset`. */
export const isKnownFeature = (featurePath: string) => !!findFeature(featurePath)?.__compat;

/** False for a feature that MDN's data does not list. Support under a prefix or a flag does not count. */
export function isUnsupported(featurePath: string, { name, version }: Browser): boolean {
  const statements = findFeature(featurePath)?.__compat?.support[name];
  if (!statements) return false;
  return ![statements].flat().some((statement) => {
    const { version_added: firstVersion, prefix, alternative_name: alias, flags } = statement;
    if (!firstVersion || prefix || alias || flags) return false;
    return parseFloat(firstVersion.replace('≤', '')) <= version;
  });
}
