import { describe, expect, it } from 'vitest';
import { listFormatAdditions } from '@/core/tournament/formatAdditions';
import { organize } from '@/test/support/tournaments';

describe('listFormatAdditions', () => {
  it.each([
    ['roundRobin', 'knockout'],
    ['groups', 'knockout'],
    ['swiss', 'knockout'],
    ['singleElim', 'thirdPlace'],
    ['playoffs', 'thirdPlace'],
  ] as const)('offers a finished %s a %s that only adds matches', (format, kind) => {
    const driver = organize(format, 7).playOut();
    const additions = listFormatAdditions(driver.division);
    expect(additions).toMatchObject([{ kind }]);
    const { changes } = driver.preview(...additions.map(({ edit }) => edit));
    expect(changes).toMatchObject({ discarded: [], removed: [], redrawn: [] });
    expect(changes.added).not.toEqual([]);
  });

  it.each([
    [true, []],
    [false, [{ kind: 'secondFinal' }]],
  ])('with secondFinal %s offers %j', (secondFinal, expected) => {
    const { division } = organize('doubleElim', 4, { options: { secondFinal } });
    expect(listFormatAdditions(division)).toMatchObject(expected);
  });
});
