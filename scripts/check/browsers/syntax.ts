import { transformSync } from 'esbuild';
import type { Browser } from '@/scripts/build/oldestBrowsers';
import { isUnsupported } from './compatibility';

const LOOKBEHIND_FEATURE = 'javascript.regular_expressions.lookbehind_assertion';
const CONTEXT_LENGTH = 60;

/** Syntax from ES2018 or earlier, which esbuild rewrites only as a precaution. */
const VALID_SYNTAX = {
  'regexp-unicode-property-escapes': true,
  'function-or-class-property-access': true,
};

const getExcerpt = (code: string, index: number) =>
  code.slice(Math.max(0, index - CONTEXT_LENGTH), index + CONTEXT_LENGTH).replace(/\s+/g, ' ');

/** Returns the code around the first syntax in `script` that `browser` cannot parse, or null. */
export function findUnsupportedSyntax(script: string, browser: Browser): string | null {
  // A text search also finds a lookbehind in a string that is passed to `new RegExp`.
  const lookbehindIndex = script.search(/\(\?<[=!]/);
  if (lookbehindIndex >= 0 && isUnsupported(LOOKBEHIND_FEATURE, browser))
    return getExcerpt(script, lookbehindIndex);

  // esbuild rewrites exactly the syntax that its target lacks.
  const original = transformSync(script).code;
  const lowered = transformSync(script, {
    target: browser.name + browser.version,
    supported: VALID_SYNTAX,
  }).code;
  if (lowered === original) return null;
  const loweredLines = new Set(lowered.split('\n'));
  const rewrittenLine = original.split('\n').find((line) => !loweredLines.has(line));
  return getExcerpt(rewrittenLine?.trim() ?? lowered, CONTEXT_LENGTH);
}
