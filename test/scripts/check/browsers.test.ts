import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listApiUses } from '@/scripts/check/browsers/apis';
import { isUnsupported } from '@/scripts/check/browsers/compatibility';
import { listCssFeatures } from '@/scripts/check/browsers/css';
import { findUnsupportedSyntax } from '@/scripts/check/browsers/syntax';

const CHROMIUM_79 = { name: 'chrome', version: 79 } as const;
const SAFARI_15 = { name: 'safari', version: 15.4 } as const;

const isMissingInChromium79 = (feature: string) => isUnsupported(feature, CHROMIUM_79);

test.each([
  ['a{inset:0}', ['css.properties.inset']],
  ['a{display:flex;gap:1px}', ['css.properties.gap.flex_context']],
  ['a{overflow-wrap:anywhere}', ['css.properties.overflow-wrap.anywhere']],
  ['a{height:100dvh}', ['css.types.length.viewport_percentage_units_dynamic']],
  ['a{width:5cqw}', ['css.types.length.container_query_length_units']],
  ['a{color:color-mix(in srgb,red,blue)}', ['css.types.color.color-mix']],
  ['a:is(b){top:0}', ['css.selectors.is']],
  ['@layer base{a{top:0}}', ['css.at-rules.layer']],
  ['@font-face{src:url(a) format(woff2)}', ['css.at-rules.font-face.src.format_keyword']],
  ['a{display:grid;gap:1px}', []],
  ['a{height:100vh;height:100dvh}', []],
  ['a{width:clamp(1px,2vw,3px)}', []],
])('Chromium 79 lacks, of %s: %j', (stylesheet, expected) => {
  expect(listCssFeatures(stylesheet).filter(isMissingInChromium79)).toEqual(expected);
});

test.each([
  'x = /(?<=a)b/',
  'x = new RegExp("(?<!a)b")',
  'class A { static { x = 1 } }',
  'x = /[a]/v',
])('Safari 15 cannot parse %s', (script) =>
  expect(findUnsupportedSyntax(script, SAFARI_15)).not.toBeNull(),
);

test('Safari 15 parses named groups, Unicode properties and logical assignment', () => {
  expect(findUnsupportedSyntax('x ??= /(?<name>\\p{L})/u', SAFARI_15)).toBeNull();
});

test('an API is identified by its type, not by its name', () => {
  const directory = mkdtempSync(join(tmpdir(), 'rallybook-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const file = join(directory, 'sample.ts');
  writeFileSync(
    file,
    `[1].toSorted(); Object.hasOwn({}, 'a'); structuredClone(1); AbortSignal.timeout(1);
    document.body.replaceChildren(); new Intl.DisplayNames([], { type: 'region' });
    ({ findLast: 1 }).findLast; [1].map(String);`,
  );
  const features = listApiUses([file]).map(({ feature }) => feature);
  expect(features.filter(isMissingInChromium79)).toEqual([
    'javascript.builtins.Array.toSorted',
    'javascript.builtins.Object.hasOwn',
    'api.structuredClone',
    'api.AbortSignal.timeout_static',
    'api.Element.replaceChildren',
    'javascript.builtins.Intl.DisplayNames',
  ]);
});
