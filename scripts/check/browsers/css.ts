import { parse, type Declaration } from 'postcss';

const GAP_PROPERTIES = ['gap', 'row-gap', 'column-gap'];

const listMatches = (text: string, pattern: RegExp) => text.match(pattern) ?? [];

const hasSibling = ({ parent }: Declaration, isMatch: (sibling: Declaration) => boolean) =>
  !!parent?.some((node) => node.type === 'decl' && isMatch(node));

const isGridDisplay = ({ prop, value }: Declaration) =>
  prop === 'display' && value.endsWith('grid');

function getUnitFeature(unit: string): string {
  if (unit.startsWith('cq')) return 'css.types.length.container_query_length_units';
  if (/^[dls]v/.test(unit)) return 'css.types.length.viewport_percentage_units_dynamic';
  return `css.types.length.${unit}`;
}

function listDeclarationFeatures(declaration: Declaration): string[] {
  const { prop, value } = declaration;
  if (hasSibling(declaration, (sibling) => sibling.prop === `-webkit-${prop}`)) return [];
  const previous = declaration.prev();
  const hasFallback = previous?.type === 'decl' && previous.prop === prop;
  if (hasFallback) return [];
  if (/format\(\w/.test(value)) return ['css.at-rules.font-face.src.format_keyword'];

  const mayBeFlexGap = GAP_PROPERTIES.includes(prop) && !hasSibling(declaration, isGridDisplay);
  const functionNames = listMatches(value, /[a-z-]+(?=\()/g);
  return [
    mayBeFlexGap ? 'css.properties.gap.flex_context' : `css.properties.${prop}`,
    ...listMatches(value, /[a-z-]+/g).map((keyword) => `css.properties.${prop}.${keyword}`),
    ...functionNames.flatMap((name) => [`css.types.${name}`, `css.types.color.${name}`]),
    ...listMatches(value, /(?<=\d)[a-z]+/g).map(getUnitFeature),
  ];
}

/**
 * Lists the MDN feature paths that `stylesheet` relies on. A declaration with a prefixed twin, or
 * directly after a fallback for the same property, relies on none.
 */
export function listCssFeatures(stylesheet: string): string[] {
  const features: string[] = [];
  parse(stylesheet).walk((node) => {
    if (node.type === 'decl') features.push(...listDeclarationFeatures(node));
    if (node.type === 'rule') {
      const pseudoNames = listMatches(node.selector, /(?<=:)[a-z-]+/g);
      features.push(...pseudoNames.map((name) => `css.selectors.${name}`));
    }
    if (node.type === 'atrule') {
      const atRule = `css.at-rules.${node.name}`;
      const keywords = listMatches(node.params, /[a-z-]+/g);
      features.push(atRule, ...keywords.map((keyword) => `${atRule}.${keyword}`));
    }
  });
  return features;
}
