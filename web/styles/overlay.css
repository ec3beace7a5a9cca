/* A dark colour scheme would give the page an opaque ground of the browser's own. */
:root[data-layout='overlay'] {
  color-scheme: normal;
}
[data-layout='overlay'] body {
  background: none;
}
.overlay {
  position: fixed;
  right: 3rem;
  bottom: 3rem;
  left: 3rem;
  display: flex;
  flex-direction: column;
  align-items: center;
  color: #fff;
  font-size: 1.9rem;
}
.overlay[data-position='top'] {
  top: 3rem;
  bottom: auto;
  flex-direction: column-reverse;
}
.bar {
  display: flex;
  max-width: 100%;
  height: 3.8rem;
  overflow: hidden;
  border-radius: 0.8rem;
  background: var(--onAccent);
}
.bar p,
.side,
.serve {
  display: flex;
}
.bar p {
  flex: none;
  justify-content: center;
  align-items: center;
}
.bar .label {
  flex: 1 1 auto;
  justify-content: flex-start;
  max-width: 24rem;
  padding: 0 1.1rem;
  line-height: 1;
  word-break: break-word;
}
.serve {
  flex: none;
  width: 1.1em;
  margin-right: 0.6rem;
  font-size: 0.8em;
}
/* The pairs of a heat get equal shares of the bar, or less if they need less. */
.bar:not(.duel) .side {
  flex: 1 1 0;
  max-width: max-content;
}
.duel {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
}
.duel > :last-child,
.duel > :last-child .label {
  flex-direction: row-reverse;
}
.duel > :last-child .serve {
  margin: 0 0 0 0.6rem;
}
.duel .label {
  justify-content: space-between;
}
.bar .tally {
  width: 3.2rem;
  font-size: 1.8rem;
}
.bar .figure {
  min-width: 5.2rem;
  background: #fff;
  color: var(--onAccent);
  font-size: 2.9rem;
}
.bar .phase {
  padding: 0 1.1rem;
  color: var(--accentFill);
  font-size: 1.3rem;
}
.bar time {
  margin-left: 0.6rem;
  color: #fff;
}
.tab p {
  padding: 0.3rem 1.2rem;
  border-radius: 0.6rem 0.6rem 0 0;
  background: var(--accentFill);
  color: var(--onAccent);
  font-size: 1.3rem;
}
[data-position='top'] .tab p {
  border-radius: 0 0 0.6rem 0.6rem;
}
[data-stale='true'] .bar .figure {
  background: #a6adba;
  color: #39404d;
}
