import { groupBy, sum } from '../lists';
import type { DivisionView, FixtureView, RoundName } from './types';

export interface BracketSizes {
  boxWidth: number;
  boxHeight: number;
  columnGap: number;
  rowGap: number;
}

export type SectionName = { kind: 'main' | 'winners' | 'losers' } | RoundName;

/** Boxes are placed by their top left corner, from (0, 0). */
export interface BracketSection<F = FixtureView> extends Pick<
  FixtureView,
  'divisionId' | 'stageLabel'
> {
  key: string;
  name: SectionName;
  width: number;
  height: number;
  columns: { x: number; name: RoundName }[];
  boxes: { fixture: F; x: number; y: number }[];
  /** SVG path data, from a fixture to where its winner goes. */
  lines: { key: string; path: string }[];
}

interface Node<F> {
  fixture: F;
  feeders: Node<F>[];
  /** The rows that it and all that feed it take up, from `top`. */
  span: number;
  top: number;
  row: number;
}

/** Each fixture stands midway between those that feed it. `fixtures` come by round. */
function arrange<F extends FixtureView>(fixtures: F[]): Node<F>[] {
  const roots = new Map<string, Node<F>>();
  const nodes = fixtures.map((fixture) => {
    const feeders = fixture.feeders
      .flatMap((id) => roots.get(id) ?? [])
      .filter((feeder) => feeder.fixture.round < fixture.round && roots.delete(feeder.fixture.id));
    const span = Math.max(1, sum(feeders.map((feeder) => feeder.span)));
    const node = { fixture, feeders, span, top: 0, row: 0 };
    roots.set(fixture.id, node);
    return node;
  });

  const stack = (siblings: Node<F>[], from: number) =>
    siblings.reduce((top, node) => (node.top = top) + node.span, from);
  stack([...roots.values()], 0);
  for (const { feeders, top } of [...nodes].reverse()) stack(feeders, top);
  for (const node of nodes) {
    const rows = node.feeders.map(({ row }) => row);
    node.row = rows.length > 0 ? sum(rows) / rows.length : node.top;
  }
  return nodes;
}

const listTreeFixtures = <F>({ fixture, feeders }: Node<F>): F[] => [
  ...feeders.flatMap(listTreeFixtures),
  fixture,
];

/** The connected trees of `fixtures`, from top to bottom. `fixtures` come by round. */
export function listTrees<F extends FixtureView>(fixtures: F[]) {
  const nodes = arrange(fixtures);
  const feeders = new Set(nodes.flatMap((node) => node.feeders));
  return nodes
    .filter((node) => !feeders.has(node))
    .map((root) => ({ rowCount: root.span, fixtures: listTreeFixtures(root) }));
}

export function layoutSection<F extends FixtureView>(fixtures: F[], sizes: BracketSizes) {
  const { boxWidth, boxHeight, columnGap, rowGap } = sizes;
  const nodes = arrange(fixtures);
  const names = new Map(fixtures.map(({ round, name }) => [round, name]));
  const rounds = [...names.keys()];
  const xOf = (round: number) => rounds.indexOf(round) * (boxWidth + columnGap);
  const boxOf = ({ fixture, row }: Node<F>) => ({
    fixture,
    x: xOf(fixture.round),
    y: row * (boxHeight + rowGap),
  });
  const lineBetween = (feeder: Node<F>, node: Node<F>) => {
    const [from, to] = [boxOf(feeder), boxOf(node)];
    const start = `M${from.x + boxWidth} ${from.y + boxHeight / 2}`;
    const path = `${start}H${to.x - columnGap / 2}V${to.y + boxHeight / 2}H${to.x}`;
    return { key: feeder.fixture.id, path };
  };
  const boxes = nodes.map(boxOf);
  return {
    width: rounds.length * (boxWidth + columnGap) - columnGap,
    height: Math.max(...boxes.map(({ y }) => y)) + boxHeight,
    columns: [...names].map(([round, name]) => ({ x: xOf(round), name })),
    boxes,
    lines: nodes.flatMap((node) => node.feeders.map((feeder) => lineBetween(feeder, node))),
  };
}

/** Within a stage, the main draw is 1, the losers' side 2, and a placement its best place. */
const getSectionIndex = ({ section, places }: FixtureView) =>
  section === 'losers' ? 2 : (places?.[0] ?? 1);

function getSectionName(first: FixtureView): SectionName {
  if (first.section === 'winners' || first.section === 'losers') return { kind: first.section };
  return getSectionIndex(first) === 1 ? { kind: 'main' } : first.name;
}

/** The number of rounds in the longest section of the brackets of `fixtures`. */
export function countBracketColumns(fixtures: FixtureView[]) {
  const sections = groupBy(
    fixtures.filter(({ isInBracket }) => isInBracket),
    (fixture) => `${fixture.stageId}/${getSectionIndex(fixture)}`,
  );
  const counts = [...sections.values()].map(
    (section) => new Set(section.map(({ round }) => round)).size,
  );
  return Math.max(0, ...counts);
}

/** The box width at which `columnCount` columns fill `width`. */
export const getFillingBoxWidth = (width: number, columnCount: number, columnGap: number) =>
  Math.floor((width + columnGap) / columnCount) - columnGap;

type BracketSource<F> = { divisions: Pick<DivisionView, 'stageIds'>[]; fixtures: F[] };

/** The sections of the brackets of `divisions`, each with its fixtures by round. */
export function listBracketSections<F extends FixtureView>({
  divisions,
  fixtures,
}: BracketSource<F>) {
  const drawn = fixtures
    .filter(({ isInBracket }) => isInBracket)
    .sort((a, b) => getSectionIndex(a) - getSectionIndex(b) || a.round - b.round);
  const fixturesByStage = groupBy(drawn, ({ stageId }) => stageId);
  return divisions
    .flatMap(({ stageIds }) => stageIds)
    .flatMap((stageId) => [...groupBy(fixturesByStage.get(stageId) ?? [], getSectionIndex)])
    .flatMap(([sectionIndex, sectionFixtures]) => {
      const [first] = sectionFixtures;
      if (!first) return [];
      const { divisionId, stageId, stageLabel } = first;
      const heading = {
        key: `${stageId}/${sectionIndex}`,
        divisionId,
        stageLabel,
        name: getSectionName(first),
      };
      return { heading, fixtures: sectionFixtures };
    });
}

/**
 * The brackets of `source` as plain geometry, for the app, the web and the PDF alike.
 * Empty if there is none.
 */
export const layoutBracket = <F extends FixtureView>(
  source: BracketSource<F>,
  sizes: BracketSizes,
): BracketSection<F>[] =>
  listBracketSections(source).map(({ heading, fixtures }) => ({
    ...heading,
    ...layoutSection(fixtures, sizes),
  }));
