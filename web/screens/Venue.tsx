import { qrCodePath } from '@/core/public/addresses';
import type { PublicTournament } from '@/core/public/types';
import { isUnplayed, isSettled } from '@/core/tournament/view/queries';
import { getDivisionName, getDutyText } from '@/lib/i18n/divisionWords';
import { dotted } from '@/lib/i18n/text';
import { getCourtName, listShownTeams } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { CourtCards, listShownCourts } from '../tournament/CourtCards';
import { showsDuty } from '../tournament/FixtureCard';
import { Rankings } from '../tournament/Ranking';
import { useSelectedDivision } from '../tournament/useSelection';
import { EmptyNote } from '../ui/EmptyNote';
import { Header } from '../ui/Header';
import { Section } from '../ui/Section';
import { Time } from '../ui/Time';

/** A row with a duty line is taller. */
const COMING_MATCH_COUNT = { plain: 5, withDuty: 3 };
/** The room for the courts in rem, and what one card needs in em. */
const ROOM = { width: 68, height: 41 };
const CARD = { width: 17, heading: 3.9, line: 2.1, duty: 1.4 };

/** The number of columns in which every court fits with the largest type. */
function getCourtGrid(tournament: PublicTournament) {
  const { fixtures } = tournament;
  const courts = listShownCourts(tournament);
  const dutyHeight = fixtures.some(showsDuty) ? CARD.duty : 0;
  const heats = fixtures.filter((fixture) => fixture.kind === 'heat' && !isSettled(fixture));
  const lines = Math.max(2, ...heats.map(({ sides }) => sides.length));
  const sizes = courts.map((_, index) => {
    const rows = Math.ceil(courts.length / (index + 1));
    const height = rows * (CARD.heading + lines * CARD.line + dutyHeight);
    return Math.min(ROOM.width / ((index + 1) * CARD.width), ROOM.height / height);
  });
  const largest = Math.max(0, ...sizes);
  return {
    fontSize: `${largest.toFixed(2)}rem`,
    gridTemplateColumns: `repeat(${sizes.indexOf(largest) + 1}, minmax(0, 1fr))`,
  };
}

export function Venue({ tournament }: { tournament: PublicTournament }) {
  const { t, slug } = usePage();
  const { narrowed } = useSelectedDivision(tournament);
  const { fixtures, divisions, timeZone } = narrowed;
  const coming = fixtures
    .filter((fixture) => fixture.time && isUnplayed(fixture))
    .slice(0, COMING_MATCH_COUNT[fixtures.some(showsDuty) ? 'withDuty' : 'plain']);
  return (
    <div className="venue">
      <div className="stack">
        <Header view={{ state: null, details: tournament }} />
        {fixtures.length === 0 ? (
          <EmptyNote title={t('spectator.noSchedule')} message={t('spectator.noScheduleText')} />
        ) : narrowed.status === 'finished' ? (
          <Rankings divisions={divisions} />
        ) : (
          <div
            className="hall"
            style={getCourtGrid(narrowed)}
            role="group"
            aria-label={t('spectator.courtsNow')}
          >
            <CourtCards tournament={narrowed} />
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
                  <p className="pairing">
                    {listShownTeams(t, fixture).map(({ name }, index) => (
                      <b key={index} className="name">
                        {name}
                      </b>
                    ))}
                  </p>
                  {fixture.duty && <p className="caption name">{getDutyText(t, fixture)}</p>}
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
