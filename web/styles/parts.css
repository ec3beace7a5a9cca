/* Sized in em, so that a TV can enlarge them. */
.card {
  padding: 0.8em 0.93em;
  border: 1px solid var(--line);
  border-radius: 1.07em;
  background: var(--card);
}
.flush {
  padding-top: 0;
  padding-bottom: 0;
}
.rows > li {
  display: flex;
  align-items: center;
  padding: 0.7em 0;
}
.rows > li + li {
  border-top: 1px solid var(--line);
}
.team {
  display: flex;
  align-items: center;
  font-weight: 600;
}
.rows > li > :not(:last-child),
.team > :not(:last-child) {
  margin-right: 0.55em;
}
.swatch {
  flex: none;
  width: 0.35em;
  height: 1.33em;
  border-radius: 1em;
  background: var(--line);
}
/* Keeps a white or a black team apart from the ground. */
.swatch,
.half,
.panel {
  box-shadow: inset 0 0 0 1px #80808040;
}
.score {
  flex: none;
  min-width: 1.15em;
  padding-right: 0.08em;
  font-size: 1.6em;
  text-align: right;
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  padding: 0.2em 0.75em;
  border-radius: 1em;
  background: var(--muted-wash);
  color: var(--muted);
  font-size: 0.87em;
  font-weight: 600;
}
.badge.live {
  background: var(--live-wash);
  color: var(--live);
}
.badge.live::before {
  content: '';
  width: 0.65em;
  height: 0.65em;
  margin-right: 0.4em;
  border-radius: 50%;
  background: currentColor;
}
.badge.running,
.badge.holders {
  background: var(--violet-wash);
  color: var(--violet);
}
.stale {
  position: sticky;
  top: 8px;
  z-index: 1;
  padding: 0.6em 1em;
  border-radius: 0.93em;
  background: var(--accentFill);
  color: var(--onAccent);
  font-weight: 600;
  text-align: center;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 0.6em;
  max-width: 26em;
  margin: auto;
  padding: 2em 0;
  text-align: center;
}
.empty .ball {
  font-size: 3.6em;
  stroke-width: 1.5;
}
.empty .display {
  max-width: 100%;
  font-size: 2em;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.6em 0 0.6em clamp(6px, 2.2vw, 20px);
  font-weight: 600;
  text-align: right;
}
td {
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}
thead {
  color: var(--muted);
  font-size: 0.8em;
}
thead th {
  padding-top: 1em;
  vertical-align: bottom;
}
tbody tr {
  border-top: 1px solid var(--line);
}
th:first-child {
  padding-left: 0;
  text-align: left;
  word-break: break-word;
}
abbr {
  text-decoration: none;
}
