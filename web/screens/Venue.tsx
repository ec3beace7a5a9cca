import { qrCodePath } from '@/core/public/addresses';
import type { PublicTournament } from '@/core/public/types';
import { isUnplayed, isSettled } from '@/core/tournament/view/queries';
import { getCourtName, listShownTeams } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { CourtCards } from '../tournament/CourtCards';
import { Ranking } from '../tournament/Ranking';
import { EmptyNote } from '../ui/EmptyNote';
import { Header } from '../ui/Header';
import { Section } from '../ui/Section';
import { Time } from '../ui/Time';

const COMING_MATCHES = 5;
/** The room for the courts in rem, and what one card needs in em. */
const ROOM = { width: 68, height: 41 };
const CARD = { width: 17, heading: 3.9, line: 2.1 };

/** The number of columns in which every court fits with the largest type. */
function courtGrid({ courts, fixtures }: PublicTournament) {
  const heats = fixtures.filter((fixture) => fixture.kind === 'heat' && !isSettled(fixture));
  const lines = Math.max(2, ...heats.map(({ sides }) => sides.length));
  const sizes = courts.map((_, index) => {
    const rows = Math.ceil(courts.length / (index + 1));
    const height = rows * (CARD.heading + lines * CARD.line);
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
  const { fixtures, timeZone } = tournament;
  const ranking = tournament.divisions[0]?.ranking;
  const coming = fixtures.filter(isUnplayed).slice(0, COMING_MATCHES);
  return (
    <div className="venue">
      <div className="stack">
        <Header view={{ state: null, details: tournament }} />
        {fixtures.length === 0 ? (
          <EmptyNote title={t('spectator.noSchedule')} message={t('spectator.noScheduleText')} />
        ) : ranking ? (
          <Ranking ranking={ranking} />
        ) : (
          <div
            className="hall"
            style={courtGrid(tournament)}
            role="group"
            aria-label={t('spectator.courtsNow')}
          >
            <CourtCards tournament={tournament} />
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
                    {getCourtName(t, tournament.courts, fixture.court)}
                  </p>
                  <p className="pairing">
                    {listShownTeams(t, fixture).map(({ name }, index) => (
                      <b key={index} className="name">
                        {name}
                      </b>
                    ))}
                  </p>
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
