import { Name } from '../ui/Name';
import { painted } from '../ui/TeamRow';

/** The two teams of a match stand side by side, and the pairs of a heat in rows. */
const NAME_BOXES = { match: { width: 5.4, lineCount: 3 }, heat: { width: 19, lineCount: 1 } };

/** A panel for each team of the next match on a TV. */
export function UpcomingTeams({ teams }: { teams: readonly { name: string; colour?: string }[] }) {
  const isHeat = teams.length > 2;
  const box = NAME_BOXES[isHeat ? 'heat' : 'match'];
  return (
    <ul data-heat={isHeat}>
      {teams.map(({ name, colour }, index) => (
        <li key={index} className="panel" style={painted(colour)}>
          <Name {...box} typeface="display" minSize={0.55}>
            {name}
          </Name>
        </li>
      ))}
    </ul>
  );
}
