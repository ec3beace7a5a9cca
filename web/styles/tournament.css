.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  gap: 8px;
}
@media (min-width: 800px) {
  .tournament {
    grid-template-columns: minmax(300px, 1fr) 2fr;
  }
}
/* The content of the previous selection fades, unless the next one arrives at once. */
.tournament[aria-busy='true'] .section,
.tournament[aria-busy='true'] .more {
  opacity: 0.4;
  transition: opacity 0.2s 0.15s;
}
/* On a phone, more than two courts slide sideways, so that the schedule stays within reach. */
@media (max-width: 799px) {
  .courts {
    grid-auto-flow: column;
    grid-template-columns: none;
    grid-template-rows: auto auto;
    grid-auto-columns: minmax(min(86%, 330px), 1fr);
    margin: 0 -16px;
    padding: 0 16px;
    overflow-x: auto;
    scroll-padding: 16px;
    scroll-snap-type: x proximity;
  }
  .courts > * {
    scroll-snap-align: start;
  }
}
.fixture {
  display: flex;
  flex-direction: column;
}
.fixture > * + * {
  margin-top: 0.2em;
}
.fixture > .caption {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 1.7em;
}
.fixture > .caption > * + * {
  margin-left: 0.6em;
}
.fixture .team {
  min-height: 1.8em;
  padding: 0.1em 0;
  line-height: 1.25;
}
.draw .team,
.hall .team {
  padding: 0;
}
.fixture .ball {
  color: var(--accent);
  font-size: 0.87em;
}
.fixture .team .caption {
  flex: none;
}
.fixture .badge {
  font-size: 0.93em;
}
.outcome {
  max-width: 62%;
  text-align: right;
}
.court {
  color: var(--text);
}
.next .fixture,
.draw [data-followed='true'] {
  border-color: var(--accent);
}
.next .court {
  margin-right: 0.25em;
  color: var(--accent);
  font-size: 1.7em;
}
.place {
  flex: none;
  width: 1.6em;
  color: var(--muted);
  text-align: center;
  white-space: nowrap;
}
.place[data-first='true'] {
  color: var(--accent);
}
.place[data-through='true'] {
  border-radius: 0.45em;
  background: var(--fine);
  color: var(--card);
}
.ranked .team {
  flex: 1;
}
.ranked .place {
  width: 1.2em;
  font-size: 1.4em;
}
.standings {
  font-size: clamp(0.87em, 3.7vw, 1em);
}
.standings th:first-child {
  width: 100%;
}
.standings td,
.standings abbr {
  white-space: nowrap;
}
.standings .caption {
  font-size: 0.8em;
}
.standings [data-followed='true'] {
  color: var(--accent);
}
/* On a phone a team's figures go under its name. */
@media (max-width: 419px) {
  .wide tr {
    display: flex;
    flex-wrap: wrap;
  }
  .wide tr > :not(:first-child) {
    flex: 1 1 10%;
    padding-left: 0;
  }
  .wide tr > :nth-last-child(-n + 2) {
    flex-basis: 22%;
  }
  .wide td {
    padding-top: 0;
  }
  .wide thead th:first-child {
    height: 0;
    padding: 0;
    overflow: hidden;
  }
}
.legend {
  display: flex;
  align-items: center;
  padding-left: 16px;
}
.legend .place {
  width: 12px;
  height: 12px;
  margin-right: 8px;
  border-radius: 4px;
}
.bracket {
  margin: 0 -16px;
  padding: 0 16px 8px;
  overflow-x: auto;
}
@media (min-width: 800px) {
  .bracket {
    margin: 0;
    padding: 0 0 8px;
  }

  /* A bracket takes the whole width. Of the side column only the pickers stay, in a row above it. */
  .site[data-bracket='true'] {
    max-width: none;
  }

  [data-bracket='true'] .tournament {
    grid-template-columns: 1fr;
  }

  [data-bracket='true'] .tournament > :first-child {
    flex-direction: row;
  }

  [data-bracket='true'] .tournament > :first-child > .picker {
    width: 24rem;
    margin: 0 16px 0 0;
  }

  [data-bracket='true'] .tournament > :first-child > :not(.picker) {
    display: none;
  }
}
.rounds {
  display: grid;
  grid-auto-flow: column;
  grid-auto-columns: 1fr;
  margin-bottom: 8px;
}
.draw {
  position: relative;
}
.draw > svg path {
  fill: none;
  stroke: var(--muted);
  stroke-opacity: 0.55;
  stroke-width: 1.5;
}
.draw .fixture {
  position: absolute;
  padding: 8px 12px;
  border-radius: 14px;
  font-size: 14px;
  white-space: nowrap;
}
.draw .fixture > * {
  margin-top: 0;
}
.draw .outcome {
  overflow: hidden;
  text-overflow: ellipsis;
}
.draw .fixture:not([href]) {
  border-style: dashed;
  background: var(--background);
}
.fixture > .duty {
  display: block;
  min-height: 0;
}
.duty[data-followed='true'] {
  color: var(--accent);
  font-weight: 600;
}
.rankings {
  display: grid;
  gap: 1.07em;
}
.ranked .caption {
  max-width: 40%;
  text-align: right;
}
[data-verdict='win'] {
  color: var(--fine);
}
[data-verdict='draw'] {
  color: var(--muted);
}
[data-verdict='loss'] {
  color: var(--live);
}
.form i::before {
  content: attr(data-letter);
  margin-right: 0.4em;
  font-size: 0.8em;
  font-style: normal;
  font-weight: 600;
}
.toggle {
  border-top: 1px solid var(--line);
}
.cross {
  overflow-x: auto;
  font-size: 0.87em;
}
.cross th:first-child {
  position: sticky;
  left: 0;
  min-width: 9em;
  background: var(--card);
}
.cross tr > :not(:first-child) {
  text-align: center;
  white-space: nowrap;
}
.cross [data-diagonal='true'] {
  background: var(--raised);
}
.dates {
  display: grid;
  grid-template-columns: 56px minmax(0, 1fr) 56px;
  gap: 8px;
}
.dates button:disabled {
  opacity: 0.4;
  cursor: default;
}
.dates button::before {
  display: block;
  margin: auto;
}
.dates .nextDate::before {
  transform: rotate(-135deg);
}
.calendar a {
  display: flex;
  align-items: center;
  min-height: 48px;
  color: var(--accent);
  font-weight: 600;
}
