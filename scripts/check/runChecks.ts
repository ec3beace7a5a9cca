import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';

/** Gives the first difference that it finds, or null. One that throws has failed. */
type Check = () => string | null | Promise<string | null>;

const describe = (error: unknown) =>
  error instanceof z.ZodError
    ? z.prettifyError(error)
    : error instanceof Error
      ? error.message
      : String(error);

/** Runs named checks in turn, prints a line for each and the count, and sets the exit code. */
export async function runChecks(checks: Iterable<readonly [name: string, check: Check]>) {
  let passed = 0;
  let failed = 0;
  for (const [name, check] of checks) {
    const difference = await Promise.resolve().then(check).catch(describe);
    console.log(difference === null ? `ok    ${name}` : `FAIL  ${name}: ${difference}`);
    if (difference === null) passed++;
    else failed++;
  }
  console.log(`${passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

function jsonFilesIn(folder: string | undefined): [name: string, path: string][] {
  if (!folder) throw new Error('Name a folder of .json files after "--".');
  const names = readdirSync(folder).filter((name) => /\.json$/i.test(name));
  if (names.length === 0) throw new Error(`${folder} holds no .json file.`);
  return names.sort().map((name) => [name, join(folder, name)]);
}

const readJson = (path: string): unknown =>
  JSON.parse(new TextDecoder().decode(readFileSync(path)));

/** Exits with 2 if `listChecks` cannot read its input. */
async function runListedChecks(listChecks: () => [name: string, check: Check][]) {
  try {
    await runChecks(listChecks());
  } catch (error) {
    console.error(describe(error));
    process.exitCode = 2;
  }
}

/** Checks every .json file of the folder that the command line names. */
export const checkJsonFolder = <T>(
  schema: z.ZodType<T>,
  findDifference: (content: T) => string | null,
) =>
  runListedChecks(() =>
    jsonFilesIn(process.argv[2]).map(([name, path]) => [
      name,
      () => findDifference(schema.parse(readJson(path))),
    ]),
  );

/** Checks every element of the JSON array in the file that the command line names. */
export const checkJsonList = <T>(
  schema: z.ZodType<T>,
  findDifference: (element: T) => string | null,
) =>
  runListedChecks(() => {
    const path = process.argv[2];
    if (!path) throw new Error('Name a .json file after "--".');
    const elements = z.array(schema).min(1).parse(readJson(path));
    return elements.map((element, index) => [`case ${index + 1}`, () => findDifference(element)]);
  });
