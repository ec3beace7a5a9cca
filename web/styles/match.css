.halves {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.half {
  container-type: inline-size;
  position: relative;
  display: flex;
  flex-direction: column;
  padding: 14px 8px 60px;
  border-radius: 16px;
  text-align: center;
}
.half > .name {
  display: grid;
  margin: auto 0;
  padding: 0 4px;
  font-size: clamp(17px, 5.2vw, 24px);
}
.half .figure {
  padding-right: 0.05em;
  /* For browsers without container query units. */
  font-size: clamp(96px, min(28vw, 24vh), 120px);
  font-size: clamp(96px, min(75cqw, 24vh), 168px);
  white-space: nowrap;
  line-height: 1.15;
}
.dots {
  display: grid;
  grid-auto-flow: column;
  justify-content: center;
  gap: 6px;
  margin: 6px 0;
}
.dots i {
  width: 10px;
  height: 10px;
  border: 1.5px solid;
  border-radius: 50%;
}
.dots [data-won='true'] {
  background: currentColor;
}
.pills {
  position: absolute;
  right: 2px;
  bottom: 10px;
  left: 2px;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
.pills > span {
  display: flex;
  align-items: center;
  margin: 2px;
  padding: 4px 0.7em;
  border-radius: 1em;
  background: #fff;
  color: var(--onAccent);
  font-size: min(0.87em, 3.7vw);
  font-weight: 600;
  white-space: nowrap;
}
.pills .ball {
  margin-right: 0.4em;
}
.pills > .stake,
.countdown {
  background: var(--accentFill);
  color: var(--onAccent);
}
.site .countdown {
  display: flex;
  justify-content: space-between;
  align-items: center;
  padding: 10px 16px;
  border-radius: 14px;
  font-weight: 600;
}
.site .countdown b {
  flex: none;
  margin-left: 12px;
  font-size: 1.87em;
}
.sets {
  display: grid;
  gap: 8px;
}
.sets .team > :not(:last-child) {
  margin-right: min(0.55em, 1.6vw);
}
.sets .score {
  min-width: 0.8em;
  font-size: 2em;
}
.set {
  flex: none;
  width: 1.45em;
  color: var(--muted);
  font-weight: 400;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.set[data-won='true'] {
  color: var(--text);
  font-weight: 600;
}
.history b {
  flex: none;
  min-width: 3.2em;
  font-variant-numeric: tabular-nums;
}
.history [data-mark='cancelled'],
.history [data-mark='struck'] {
  color: var(--muted);
  text-decoration: line-through;
}
.history .note {
  color: var(--accent);
  font-size: 0.87em;
}
.chart {
  display: grid;
  gap: 12px;
}
.chart svg {
  display: block;
  width: 100%;
  height: 96px;
}
.chart path {
  stroke: #80808040;
}
.chart svg * {
  vector-effect: non-scaling-stroke;
}
.chart .stack > :not(:last-child) {
  margin-bottom: 4px;
}
.chart .team {
  font-size: 0.87em;
}
/* On a phone a player's figures go under their name. */
@media (max-width: 419px) {
  .players tr {
    display: grid;
    grid-template-columns: 4.8rem 5.4rem minmax(min-content, 1fr);
    align-items: end;
  }
  .players th:first-child {
    grid-column: 1 / -1;
    padding-bottom: 0;
  }
  .players thead th:first-child {
    height: 0;
    padding: 0;
    overflow: hidden;
  }
  .players td {
    padding-top: 0;
    font-size: 0.87em;
  }
}
.shirts thead {
  font-size: min(0.8em, 3.3vw);
}
.shirts th:first-child {
  word-break: normal;
}
.totals th:first-child {
  width: 40%;
}
