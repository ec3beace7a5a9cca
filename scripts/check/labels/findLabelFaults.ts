import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { LabelFault } from './detector';

const [detectorBundle] = buildSync({
  entryPoints: ['scripts/check/labels/detector.ts'],
  bundle: true,
  globalName: 'detector',
  write: false,
}).outputFiles;

/** The texts on `page` that are cut, or that have a word broken across lines. */
export const findLabelFaults = (page: Page) =>
  page.evaluate<LabelFault[]>(`${detectorBundle?.text} detector.detectFaults()`);
