/*
 * With the browser's text enlarged, rows wrap and tables scroll sideways, so that no word breaks.
 * Each basis and minimum is in rem, and fits a 320 px phone at the default size.
 */
.site .card {
  padding-right: 14px;
  padding-left: 14px;
}
.site .draw .card {
  padding-right: 12px;
  padding-left: 12px;
}
.site .header,
.site .cards .fixture > .caption,
.site .cards .team,
.site .ranked .team,
.chart .team,
.history > li,
.sets > .team {
  flex-wrap: wrap;
}
.site .header > .grow {
  flex-basis: 11rem;
}
.site .header .display {
  font-size: min(clamp(1.44rem, 4vw, 2.1rem), 7.2vw);
}
.site .cards .caption > .grow {
  flex-basis: 7rem;
}
/* The margin is on the first item, so that a second one that wraps starts at the left edge. */
.site .header > :not(:last-child),
.site .cards .fixture > .caption > :not(:last-child) {
  margin-right: 10px;
}
.site .header > * + *,
.site .cards .fixture > .caption > * + * {
  margin-left: 0;
}
.site .cards .team,
.site .ranked .team {
  justify-content: flex-end;
}
.site .cards .team .name {
  flex-basis: 7.5rem;
}
.site .empty .display {
  font-size: min(2em, 10vw);
}
.site .ranked .name,
.chart .name,
.sets .name {
  flex-basis: auto;
  width: min-content;
  max-width: calc(100% - 1.5em);
}
.history .grow {
  flex-basis: 8rem;
}
.sets .team .team {
  flex-wrap: wrap;
  justify-content: flex-end;
  margin-left: auto;
}
.site .flush {
  overflow-x: auto;
}
.site .wide,
.site .players {
  min-width: 16rem;
}
.site .wide .team,
.site .totals .team,
.site .players th:first-child {
  max-width: calc(100vw - 62px);
}
.totals th:first-child {
  word-break: normal;
}
.calendar a {
  word-break: break-word;
}
