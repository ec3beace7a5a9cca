import { expect, test } from 'vitest';
import { redirectSystemPath } from '@/app/+native-intent';
import { passLink, passLinkForApp } from '@/lib/account/passLink';

test.each([
  [passLink('https://scores.example', 's3-cr_et'), '/pass#s3-cr_et'],
  [passLinkForApp('s3-cr_et'), '/pass#s3-cr_et'],
  ['rallybook://sign-in?state=1&code=2', 'rallybook://sign-in?state=1&code=2'],
])('%s opens %s', (path, opened) => {
  expect(redirectSystemPath({ path })).toBe(opened);
});
