import { qrCodePath } from '@/core/public/addresses';
import type { PublicTournament, TournamentExcerpt } from '@/core/public/types';
import type { FixtureView } from '@/core/tournament/view/types';
import { getDivisionName, getDutyText } from '@/lib/i18n/divisionWords';
import { dotted } from '@/lib/i18n/text';
import { getCourtName, listShownTeams } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { CourtCards } from '../tournament/CourtCards';
import { Rankings } from '../tournament/Ranking';
import { useExcerpt, useSelectedDivision } from '../tournament/useSelection';
import { EmptyNote } from '../ui/EmptyNote';
import { Header } from '../ui/Header';
import { Name, RowWidthContext } from '../ui/Name';
import { Section } from '../ui/Section';
import { Time } from '../ui/Time';

/** The room for the courts in rem, and what one card needs in em. */
const ROOM = { width: 68, height: 41 };
const CARD = { width: 17, inset: 2.2, heading: 3.9, line: 2.1, duty: 1.4 };
/** In ems of the heading. */
const HEADING_WIDTH = 15.2;
/** A line of a coming match, and the dash between two names, in ems. A heat takes a second line. */
const COMING = { width: 17, dash: 1.2, maxNamesPerLine: 3 };

/** The number of columns in which every court fits with the largest type. */
function getCourtGrid({ courtFixtures: courts, tallestCard }: TournamentExcerpt) {
  const dutyHeight = tallestCard?.hasDuty ? CARD.duty : 0;
  const lines = tallestCard?.sideCount ?? 2;
  const sizes = courts.map((_, index) => {
    const rows = Math.ceil(courts.length / (index + 1));
    const height = rows * (CARD.heading + lines * CARD.line + dutyHeight);
    return Math.min(ROOM.width / ((index + 1) * CARD.width), ROOM.height / height);
  });
  const largest = Math.max(0, ...sizes);
  const columnCount = sizes.indexOf(largest) + 1;
  return {
    rowWidth: ROOM.width / columnCount / largest - CARD.inset,
    style: {
      fontSize: `${largest.toFixed(2)}rem`,
      gridTemplateColumns: `repeat(${columnCount}, minmax(0, 1fr))`,
    },
  };
}

function Pairing({ fixture }: { fixture: FixtureView }) {
  const teams = listShownTeams(usePage().t, fixture);
  const namesPerLine = Math.min(teams.length, COMING.maxNamesPerLine);
  const nameWidth = (COMING.width + COMING.dash) / namesPerLine - COMING.dash;
  return (
    <p className="pairing">
      {teams.map(({ name }, index) => (
        <b key={index} className="name">
          <Name width={nameWidth} minSize={0.8}>
            {name}
          </Name>
        </b>
      ))}
    </p>
  );
}

export function Venue({ details }: { details: PublicTournament | TournamentExcerpt }) {
  const { t, slug } = usePage();
  const tournament = useExcerpt(details);
  const narrowed = useSelectedDivision(tournament);
  const { fixtures: coming, divisions, timeZone } = narrowed;
  const grid = getCourtGrid(narrowed);
  return (
    <div className="venue">
      <div className="stack">
        <Header view={{ state: null, details: tournament }} lineWidth={HEADING_WIDTH} />
        {!tournament.hasFixtures ? (
          <EmptyNote title={t('spectator.noSchedule')} message={t('spectator.noScheduleText')} />
        ) : narrowed.status === 'finished' ? (
          <Rankings width={ROOM.width} divisions={divisions} />
        ) : (
          <div
            className="hall"
            style={grid.style}
            role="group"
            aria-label={t('spectator.courtsNow')}
          >
            <RowWidthContext value={grid.rowWidth}>
              <CourtCards tournament={narrowed} />
            </RowWidthContext>
          </div>
        )}
      </div>
      <div className="stack">
        {coming.length > 0 && (
          <Section className="coming" title={t('spectator.comingUp')}>
            <ol className="card flush rows">
              {coming.map((fixture) => (
                <li key={fixture.id}>
                  <p className="caption name">
                    <Time time={fixture.time} timeZone={timeZone} /> ·{' '}
                    {dotted(
                      getCourtName(t, tournament.courts, fixture.court),
                      getDivisionName(divisions, fixture.divisionId),
                    )}
                  </p>
                  <Pairing fixture={fixture} />
                  {fixture.duty && (
                    <p className="caption name">
                      <Name isSentence width={COMING.width}>
                        {getDutyText(t, fixture)}
                      </Name>
                    </p>
                  )}
                </li>
              ))}
            </ol>
          </Section>
        )}
        <div className="card qr">
          <img src={qrCodePath(slug)} alt={t('spectator.qrCode')} />
          <p className="display">{t('spectator.scan')}</p>
        </div>
      </div>
    </div>
  );
}
