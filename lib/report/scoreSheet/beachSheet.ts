import { SIDES } from '@/core/match/sides';
import { TOSS_FIELDS } from '@/core/schemas/details';
import { listUnlistedSanctions } from './beachSanctions';
import {
  BEACH_SET_HEIGHT,
  BEACH_SUBSTITUTION_COUNT,
  countBeachSetParts,
  createBeachSetBlock,
} from './beachSet';
import { createRange, renderBox, renderText, renderTitle, TITLE_HEIGHT } from './cells';
import { GAP, listSetNumbers, renderTeamName, type Block, type SheetContext } from './context';
import { createExchangeBlocks } from './exchanges';
import { BODY_HEIGHT } from './pagination';
import { renderImproperRequests } from './sanctions';
import { createSummaryBlocks, SIDE_BOX_SIZE } from './summary';

const TOSS_HEIGHTS = { label: 28, team: 60 };

function renderTossAndRequests(context: SheetContext) {
  const { t, sheet } = context;
  const { width, height } = SIDE_BOX_SIZE;
  const tossHeight = TOSS_FIELDS.length * (TOSS_HEIGHTS.label + TOSS_HEIGHTS.team);
  return renderBox(
    'toss',
    renderTitle(width, t('toss.title')),
    TOSS_FIELDS.map((key) => {
      const winner = SIDES.find((side) => side === sheet.details[key]) ?? null;
      return [
        renderText(width, TOSS_HEIGHTS.label, 'label', t(`details.${key}`)),
        renderTeamName(context, width, TOSS_HEIGHTS.team, winner),
      ];
    }),
    renderTitle(width, t('stats.sanctions')),
    renderImproperRequests(context, height - 2 * TITLE_HEIGHT - tossHeight),
  );
}

/** Two sets a page, with the summary in the place of the next set, and then whatever did not fit. */
export function listBeachBlocks(context: SheetContext): Block[] {
  const { t, sheet } = context;
  const { summary, furtherRemarks } = createSummaryBlocks(context, {
    height: BODY_HEIGHT - BEACH_SET_HEIGHT - GAP,
    topBlock: null,
    sideBox: renderTossAndRequests(context),
    unlistedSanctions: listUnlistedSanctions(sheet),
  });
  const continuedSets = sheet.sets.flatMap((figures) =>
    createRange(countBeachSetParts(figures) - 1, 1).map((part) =>
      createBeachSetBlock(context, figures.set, part),
    ),
  );
  return [
    ...listSetNumbers(sheet).map((set) => createBeachSetBlock(context, set)),
    summary,
    ...continuedSets,
    ...createExchangeBlocks(
      context,
      t('scoreSheet.continued', { title: t('report.substitutions') }),
      ({ substitutions }) => substitutions.slice(BEACH_SUBSTITUTION_COUNT),
    ),
    ...furtherRemarks,
  ];
}
