import {
  courtPath,
  fixturePath,
  matchPath,
  tournamentPath,
  venuePath,
} from '@/core/public/addresses';
import {
  emulateIosSafari,
  openSecondTab,
  scrollDown,
  storeSyncNotices,
  tap,
  tapNamed,
  type,
  type Visit,
} from './visit';
import { LIVE_MATCH } from './world';

const CLOSE = 'common.close';
const BACK = 'common.back';
const MORE = 'common.more';

const visit = (by: Visit['by'], to: Visit['to'], scenes: Visit['scenes']) => ({ by, to, scenes });
const page = (scene: string, to: Visit['to']) => visit('guest', to, { [scene]: [] });

const firstTeam = tapNamed(({ world }) => world.names.teams[0]?.name ?? '');
const secondTeam = tapNamed(({ world }) => world.names.teams[1]?.name ?? '');
const nextMatch = tap('tournament.match', { number: LIVE_MATCH + 1 });

/** A match that a search has found opens in a sheet on a phone, but in the side panel on a tablet. */
async function openPanelOptions({ page, t }: Parameters<typeof nextMatch>[0]) {
  const title = t('tournament.match', { number: LIVE_MATCH + 1 });
  const panel = page.getByRole('region', { name: title });
  await panel.or(page.getByRole('dialog', { name: title })).waitFor();
  const name = t('organizer.optionsFor', { name: title });
  if (await panel.isVisible()) await panel.getByRole('button', { name }).click();
}

const NEXT_MATCH_OPTIONS = ['dashboard.search', nextMatch, openPanelOptions] as const;

/** What is seen before anything has been entered. */
export const EMPTY_VISITS: Visit[] = [
  visit('guest', () => '/app', {
    home: [],
    'quick-match': ['setup.quickMatch'],
    setup: [CLOSE, 'home.newMatch'],
    'tournaments-guest': [BACK, 'tabs.tournaments'],
    teams: ['tabs.teams'],
    'team-errors': ['team.new', 'common.save'],
    settings: [BACK, 'tabs.settings'],
    language: ['settings.language'],
    'sign-in': [CLOSE, 'account.signIn'],
  }),
  visit('guest', () => '/app', {
    match: ['setup.quickMatch', 'setup.start'],
    timeout: ['eventType.timeout'],
    'publish-guest': ['publish.title'],
  }),
  visit('guest', () => '/app', {
    'account-deleted': [storeSyncNotices],
    'dropped-command': ['tabs.teams'],
  }),
  page('matches', () => '/app/matches'),
  visit('guest', () => '/app', { 'newer-tab': [openSecondTab] }),
  visit('newcomer', () => '/app/tournaments', {
    tournaments: [],
    'editor-details': ['home.newTournament'],
    'editor-teams': [type('editor.name', ({ world }) => world.names.tournament), 'common.continue'],
    'editor-saved-teams': ['editor.savedTeams'],
    'discard-question': [CLOSE, BACK],
  }),
  visit('referee', ({ custom }) => `/app/tournament/${custom.id}`, {
    schedule: [],
    standings: ['tournament.standings'],
    bracket: ['tournament.bracket'],
    preview: [MORE, 'dashboard.editMatches'],
    'custom-fixture': ['preview.add'],
  }),
  page('court', () => '/app/pass'),
  page('court-refused', () => '/app/pass#revoked'),
  page('not-found', () => '/app/nowhere'),
  page('web-tournament', ({ custom }) => tournamentPath(custom.slug)),
  page('web-venue', ({ custom }) => venuePath(custom.slug)),
  page('web-match', ({ cup }) => fixturePath(cup.slug, cup.next.matchId)),
  page('sign-in-expired', () => '/auth/notice/expired'),
  visit('guest', () => '/app', { 'home-safari': [emulateIosSafari], install: ['install.title'] }),
  page('web-unavailable', () => matchPath('unpublished')),
];

/** Every screen, sheet and page in use. */
export const VISITS: Visit[] = [
  visit('organizer', () => '/app', {
    home: [],
    matches: ['home.allMatches'],
    settings: [BACK, 'tabs.settings'],
    'delete-account': ['account.delete'],
    teams: ['common.cancel', 'tabs.teams'],
    team: [
      // With large text, the team can be below the rows that the list renders.
      ({ page, world }) => page.getByRole('searchbox').fill(world.names.teams[0]?.name ?? ''),
      firstTeam,
    ],
    'team-number': [
      ({ page, t }) => page.getByLabel(t('team.numberOf', { row: 1 }), { exact: true }).fill('88'),
    ],
    'team-role': [tap('team.roleOf', { row: 1 })],
    'team-paste': [
      CLOSE,
      'paste.title',
      type('paste.field', ({ t, world }) => `${t('paste.example')}\n${world.names.referee}`),
    ],
    'team-paste-table': [
      type(
        'paste.field',
        ({ world }) =>
          `No,Name,Parent name,Role,Licence\n7,Anna Berg,Jo Berg,C,DE-10021\n3,${world.names.referee},Al Lind,L,DE-99812`,
      ),
    ],
    'team-paste-column': [tapNamed(() => 'Parent name')],
    'team-licences': [CLOSE, 'paste.replace', tap('paste.add', { count: 2 })],
  }),
  visit('formerGuest', () => '/app/sign-in', { 'upload-offer': [] }),
  visit('organizer', () => '/app/match/new', {
    'setup-team': ['setup.pickSaved'],
    setup: [firstTeam, 'setup.pickSaved', secondTeam],
    'setup-shirts': ['setup.shirts'],
    'setup-details': [CLOSE, 'details.title'],
    'setup-rules': [CLOSE, 'format.edit'],
    lineup: [CLOSE, 'setup.toLineups'],
    'lineup-libero': ['lineup.addLibero'],
  }),
  visit('organizer', ({ cup }) => `/app/match/${cup.live.matchId}`, {
    match: [],
    substitution: ['match.sub.short'],
    'sanction-who': [CLOSE, 'eventType.sanction'],
    'sanction-card': ['person.coach'],
    player: [CLOSE, tap('match.inPosition', { position: 'VI', who: '' })],
    liberos: ['match.libero.manage'],
    history: [CLOSE, 'match.history.title'],
    'correct-entry': [tapNamed(() => '18–16')],
    'correct-remove': ['match.entry.remove'],
    'correct-insert': [BACK, 'match.entry.insert'],
    'correct-substitution': ['eventType.substitution'],
    'correct-sanction': ['eventType.sanction', 'person.coach'],
  }),
  visit('organizer', ({ cup }) => `/app/match/${cup.live.matchId}`, {
    'match-menu': [MORE],
    'match-names': ['match.names.title'],
    'match-ending': [CLOSE, MORE, 'match.end.incomplete.title'],
    'late-player': [CLOSE, MORE, 'match.latePlayer.title'],
    correct: [CLOSE, MORE, 'match.correct.title'],
    'correct-rotation': ['match.fault.title'],
    'correct-lineup': [CLOSE, MORE, 'match.correct.title', 'match.opening.title'],
  }),
  visit('organizer', ({ cup }) => `/app/match/${cup.live.matchId}`, {
    'sheet-menu': [MORE, 'scoreSheet.title'],
    'sheet-injury': ['note.injury'],
    'sheet-request': [CLOSE, MORE, 'scoreSheet.title', 'note.improperRequest'],
    'sheet-protest': [CLOSE, MORE, 'scoreSheet.title', 'note.protest'],
    'sheet-remark': [CLOSE, MORE, 'scoreSheet.title', 'note.remark'],
    'signatures-pre-match': [CLOSE, MORE, 'scoreSheet.title', 'signature.hint'],
    'sign-roster': [tap('report.captainOf', { team: '' })],
  }),
  visit('organizer', ({ friendly }) => `/app/match/${friendly.id}/result`, {
    details: ['details.title'],
    'details-officials': ['details.tab.officials'],
    'details-teams': ['details.tab.teams'],
    signatures: [BACK, 'signature.hint'],
    'sign-result': ['official.firstReferee'],
    'score-sheet': ['scoreSheet.view'],
  }),
  visit('organizer', ({ cup }) => `/app/tournament/${cup.id}`, {
    'blank-sheets': [MORE, 'scoreSheet.blank.title'],
  }),
  visit('referee', ({ matches }) => `/app/match/${matches.closed}/result`, {
    'result-closed': [],
    'signatures-closed': ['signature.closed'],
    reopen: ['signature.reopen'],
  }),
  visit('referee', ({ matches }) => `/app/match/${matches.interval}`, {
    interval: [],
    'lineup-next-set': ['lineup.title'],
  }),
  visit('referee', ({ matches }) => `/app/match/${matches.beach}`, {
    'match-beach': [],
    'publish-off': ['publish.title'],
  }),
  visit('referee', ({ matches }) => `/app/match/${matches.snow}/lineup`, {
    'lineup-snow': [],
    toss: ['lineup.toToss'],
  }),
  visit('referee', ({ matches }) => `/app/match/${matches.scoreOnly}`, {
    'score-only': [],
    'match-length': [MORE, 'eventType.lengthChange'],
    'match-time': [CLOSE, MORE, 'match.end.matchTime.title'],
  }),
  visit('referee', ({ matches }) => `/app/match/${matches.shortHanded}`, {
    'short-handed': [],
    'empty-position': ['lineup.empty'],
  }),
  visit('guest', () => '/app', {
    'quick-match': ['setup.quickMatch'],
    formats: ['format.more'],
    'lineup-numbered': [CLOSE, CLOSE, 'home.newMatch', 'setup.toLineups'],
    'lineup-typed': ['lineup.typeNumbers'],
    'lineup-add-number': [CLOSE, 'lineup.addNumber'],
    'rule-set': [
      CLOSE,
      BACK,
      'format.edit',
      type('format.field.pointCap', () => '27'),
      'common.done',
      'ruleSet.save',
    ],
    'draft-time': [
      type('ruleSet.name', ({ t }) => t('ruleSet.example')),
      'common.save',
      'draft.save',
    ],
    'home-draft': ['common.save'],
    'draft-setup': ['draft.planned'],
  }),
  visit('referee', ({ matches }) => `/app/match/${matches.heat}`, {
    heat: [],
    'heat-totals': ['heat.typeTotals'],
  }),
  visit('referee', ({ matches }) => `/app/match/${matches.endedHeat}`, { 'heat-result': [] }),
  visit('referee', ({ matches }) => `/app/match/${matches.elsewhere}`, { 'take-over': [] }),
  visit('referee', ({ matches }) => `/app/match/${matches.conflict}`, {
    'conflict-banner': [],
    conflict: ['conflict.banner'],
  }),
  visit('organizer', ({ friendly }) => `/app/match/${friendly.id}/result`, {
    result: [],
    'publish-match': ['publish.title'],
    report: [CLOSE, 'result.generate'],
  }),
  visit('organizer', ({ cup }) => `/app/tournament/${cup.id}`, {
    schedule: [],
    'schedule-filter': ['dashboard.search'],
    'fixture-selected': [nextMatch],
    fixture: [openPanelOptions],
    'fixture-result': ['fixture.type'],
    postpone: [CLOSE, ...NEXT_MATCH_OPTIONS, 'fixture.postpone'],
    'fixture-setup': [CLOSE, ...NEXT_MATCH_OPTIONS, 'fixture.score'],
    standings: [BACK, 'tournament.standings'],
    bracket: ['tournament.bracket'],
    'publish-tournament': ['publish.title'],
  }),
  visit('organizer', ({ cup }) => `/app/tournament/${cup.id}`, {
    'schedule-to-play': ['dashboard.toPlay', scrollDown],
    'tournament-menu': [MORE],
    'running-late': ['dashboard.late'],
    courts: [CLOSE, MORE, 'dashboard.court.title'],
    'edit-preview': ['dashboard.closeGaps'],
    'tournament-report': ['common.cancel', CLOSE, MORE, 'dashboard.pdf'],
    'order-of-play': ['report.kind.courts'],
    'csv-export': [BACK, MORE, 'csv.title'],
    preview: [BACK, MORE, 'dashboard.editTimes'],
    'planner-move': ['dashboard.search', nextMatch],
    'preview-fixture': ['fixture.otherTime'],
    passes: [CLOSE, BACK, MORE, 'dashboard.passes'],
    pass: [
      tapNamed(({ t, world }) => world.names.courts[0] || t('tournament.court', { number: 1 })),
    ],
    'passes-report': [CLOSE, 'pass.print'],
    'team-passes': [BACK, 'pass.tab.team'],
    'team-passes-report': ['pass.print'],
  }),
  visit('organizer', ({ cup }) => `/app/tournament/${cup.id}/edit`, {
    'editor-details': [],
    'editor-courts': ['editor.court.edit'],
    'editor-planning': [CLOSE, 'editor.planning.title'],
    'editor-ranking-presets': [CLOSE, 'editor.standingsRule'],
    'editor-ranking-rule': ['editor.ranking.edit'],
    'editor-criterion': ['editor.ranking.measure.setRatio'],
    'editor-add-criterion': [CLOSE, 'editor.ranking.addCriterion'],
    'editor-windows': [CLOSE, CLOSE, 'editor.windows.title'],
    'editor-window': ['editor.windows.add'],
    'editor-break': [CLOSE, 'editor.windows.addBreak'],
    'editor-time-zone': [CLOSE, CLOSE, 'editor.timeZone'],
    'editor-teams': [CLOSE, 'editor.step.teams'],
    'editor-saved-teams': ['editor.savedTeams'],
    'editor-seed': [CLOSE, firstTeam],
    'editor-availability': ['entrant.unavailable.title', 'entrant.unavailable.add'],
    'editor-add-division': ['common.done', CLOSE, 'editor.division.add'],
    'editor-format': [CLOSE, 'editor.step.format'],
    'editor-stages': ['editor.stage.list'],
    'editor-stage': [tap('common.minutes', { minutes: 60 })],
    'editor-season': [CLOSE, 'editor.step.details', 'editor.season.title'],
    'editor-season-dates': ['editor.season.skipDates'],
    'editor-entry-list': [
      CLOSE,
      'editor.step.teams',
      'paste.entriesTitle',
      type(
        'paste.entriesField',
        () =>
          'Player 1,Player 2,Phone,Points\nNora Vale,Tess Marlow,555-0100,412\nAlma Vinterberg,Tuva Sandholm,555-0101,1258',
      ),
    ],
  }),
  visit('referee', ({ custom }) => `/app/tournament/${custom.id}/teams`, {
    entrants: [],
    entrant: [firstTeam],
    'entrant-replace': ['entrant.replace'],
    'entrant-swap': [CLOSE, firstTeam, 'entrant.swap'],
    'entrant-rename': [CLOSE, firstTeam, 'entrant.rename'],
    'entrant-late': [CLOSE, 'entrant.lateEntry'],
  }),
  visit('referee', ({ leagueId }) => `/app/tournament/${leagueId}`, {
    'season-schedule': [],
    'overdue-results': ['dashboard.matter.overdue'],
    'postpone-date': [CLOSE, MORE, 'dashboard.postponeDate'],
    'season-standings': [CLOSE, 'tournament.standings'],
    'cross-table': ['dashboard.crossTable'],
    'entrant-deduction': [CLOSE, firstTeam, 'entrant.deduct'],
    'entrant-withdrawal': [CLOSE, firstTeam, 'entrant.withdraw'],
  }),
  visit('referee', ({ leagueId }) => `/app/tournament/${leagueId}/edit`, {
    'editor-home-halls': ['editor.season.homeHalls'],
    'editor-home-hall': ['editor.step.teams', firstTeam, 'entrant.home.title'],
    'editor-division': [
      CLOSE,
      CLOSE,
      'editor.division.add',
      type('editor.division.currentName', () => 'U18'),
      type('editor.division.newName', () => 'U20'),
      'common.add',
      'dashboard.division',
    ],
  }),
  visit('referee', ({ leagueId }) => `/app/tournament/${leagueId}`, {
    'fixture-duty': [
      'dashboard.search',
      tap('tournament.match', { number: 12 }),
      'fixture.dutyTeam',
    ],
  }),
  visit('referee', ({ matches }) => `/app/match/${matches.snow}`, {
    'interval-snow': [],
    'interval-toss': [tap('lineup.start', { set: 3 })],
  }),
  visit('referee', ({ tiedGroupId }) => `/app/tournament/${tiedGroupId}`, {
    'unattached-match': ['dashboard.matter.unattached'],
    'tie-order': [CLOSE, 'tournament.standings', 'dashboard.tie.title'],
    'entrant-move': [CLOSE, MORE, 'dashboard.teams', secondTeam, 'entrant.move'],
  }),
  visit('referee', ({ unattachedMatchId }) => `/app/match/${unattachedMatchId}`, {
    'upload-blocker-banner': [],
    'upload-blocker': ['unsent.redrawn.title'],
  }),
  visit('referee', ({ finished }) => `/app/tournament/${finished.id}`, {
    'schedule-finished': [],
    ranking: ['tournament.standings'],
    'bracket-finished': ['tournament.bracket'],
    tournaments: [BACK, 'tabs.tournaments'],
  }),
  visit('guest', ({ cup }) => `/app/pass#${cup.secret}`, { court: [], 'court-menu': [MORE] }),
  visit('guest', ({ cup }) => `/app/pass#${cup.deskSecret}`, { 'desk-pass': [] }),
  visit('guest', ({ cup }) => `/app/pass#${cup.teamSecret}`, {
    'team-pass': [],
    'team-pass-result': [
      tapNamed(({ t }) =>
        t('organizer.optionsFor', { name: t('tournament.match', { number: 1 }) }),
      ),
    ],
    'team-pass-dispute': ['dispute.raise'],
  }),
  visit('guest', ({ cup }) => tournamentPath(cup.slug), {
    'web-schedule': [],
    'web-standings': ['tournament.standings'],
    'web-bracket': ['tournament.bracket'],
  }),
  page('web-ranking', ({ finished }) => tournamentPath(finished.slug)),
  page('web-match', ({ cup }) => fixturePath(cup.slug, cup.live.matchId)),
  page('web-result', ({ friendly }) => matchPath(friendly.slug)),
  page('web-timed', ({ scoreOnlySlug }) => matchPath(scoreOnlySlug)),
  page('web-tv-timed', ({ scoreOnlySlug }) => matchPath(scoreOnlySlug, 'tv')),
  page('web-overlay-timed', ({ scoreOnlySlug }) => matchPath(scoreOnlySlug, 'overlay')),
  page('web-heat', ({ heatSlug }) => matchPath(heatSlug)),
  page('web-tv-heat', ({ heatSlug }) => matchPath(heatSlug, 'tv')),
  page('web-tv', ({ cup }) => courtPath(cup.slug, 1, 'tv')),
  page('web-tv-next', ({ cup }) => courtPath(cup.slug, 2, 'tv')),
  page('web-tv-result', ({ friendly }) => matchPath(friendly.slug, 'tv')),
  page('web-overlay', ({ cup }) => courtPath(cup.slug, 1, 'overlay')),
  page('web-venue', ({ cup }) => venuePath(cup.slug)),
];
