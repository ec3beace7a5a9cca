/* One rem is a hundredth of the width of the largest 16:9 picture that fits the screen. */
[data-layout='tv'],
[data-layout='overlay'] {
  font-size: min(1vw, 1.7778vh);
}
@media (prefers-color-scheme: dark) {
  .tv {
    background: #0b0c0f;
  }
}
.tv {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: 2rem;
  overflow: hidden;
  font-size: 2.4rem;
}
.tv .stale {
  position: absolute;
  top: 0;
  left: 50%;
  padding: 0.2em 1em;
  border-radius: 0 0 1rem 1rem;
  font-size: 1.9rem;
  white-space: nowrap;
  transform: translateX(-50%);
}
.tv .card,
.panel {
  border-radius: min(2rem, 1.07em);
}
.tv .name {
  white-space: nowrap;
}
.tv .more {
  display: none;
}
.board {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 1fr 19rem 1fr;
  min-height: 0;
  text-align: center;
}
.panel {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  align-items: center;
  padding: 1rem 1.6rem;
  background: var(--raised);
  word-break: break-word;
}
.panel h2,
.foot {
  display: flex;
  flex: none;
  justify-content: center;
  align-items: center;
  height: 8.4rem;
}
.panel h2 {
  font-size: 4.3rem;
  line-height: 1;
}
.panel .ball {
  margin-right: 1rem;
  font-size: 0.8em;
}
.panel .figure {
  font-size: 32rem;
  line-height: 0.9;
  white-space: nowrap;
}
.panel [data-long='true'] {
  font-size: 22rem;
}
/* The countdown, set point and timeouts share one place, in that order. */
.foot > :not(:first-child),
.tab > :not(:first-child) {
  display: none;
}
.flag,
.tv .countdown {
  padding: 0.7rem 2rem;
  border-radius: 1.4rem;
  box-shadow: 0 0 0 0.2rem var(--onAccent);
}
.flag {
  background: #fff;
  color: var(--onAccent);
  font-size: 3.6rem;
}
.tv .countdown {
  display: flex;
  align-items: center;
  font-size: 2.8rem;
}
.tv .countdown b {
  flex: none;
  font-size: 5.6rem;
}
.foot .countdown b {
  margin-left: 1.6rem;
}
.middle {
  display: grid;
  align-content: center;
  gap: 0.8rem;
  padding: 0 1rem;
}
.middle .phase {
  color: var(--accent);
  font-size: 3.7rem;
}
.middle .tally {
  font-size: 9.6rem;
  white-space: nowrap;
}
.middle ol {
  color: var(--muted);
  font-size: 3.3rem;
  line-height: 1.3;
}
.middle .countdown {
  flex-direction: column;
  padding: 1rem 0.4rem 0.4rem;
  font-size: 2.2rem;
}
@media (max-aspect-ratio: 2/3) {
  .board {
    grid-template: 1fr auto 1fr / 1fr;
    zoom: 1.3;
  }
  .middle {
    display: grid;
    grid-auto-flow: column;
    justify-content: center;
    align-items: center;
    gap: 4rem;
    padding: 1rem;
  }
}
.ticker {
  display: flex;
  justify-content: space-between;
  margin: 1.4rem 0 -0.6rem;
  font-size: 2rem;
  font-weight: 600;
}
.ticker > :first-child {
  flex: none;
  max-width: 55%;
}
.ticker > * + * {
  margin-left: 3rem;
}
.ticker b {
  margin-right: 0.6rem;
  color: var(--accent);
  font-size: 1.25em;
}
.upcoming {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  text-align: center;
}
.upcoming ul {
  display: grid;
  flex: 1;
  grid-auto-flow: column;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-rows: minmax(0, 1fr);
  gap: 1.4rem;
  min-height: 0;
}
.upcoming [data-heat='true'] {
  grid-auto-flow: row;
}
.upcoming h2 {
  margin-bottom: 1.4rem;
  color: var(--accent);
  font-size: 6rem;
}
.upcoming time {
  margin-left: 1.4rem;
  color: var(--text);
}
.upcoming .panel {
  justify-content: center;
  font-size: 8rem;
}
.upcoming [data-heat='true'] .panel {
  padding: 0;
  font-size: 4.6rem;
}
@media (max-aspect-ratio: 2/3) {
  .upcoming ul {
    grid-auto-flow: row;
  }
}
.controls {
  position: absolute;
  bottom: 16px;
  left: 50%;
  display: flex;
  font-size: max(15px, 1.2rem);
  white-space: nowrap;
  opacity: 0;
  transform: translateX(-50%);
  pointer-events: none;
}
.controls[data-awake='true'] {
  opacity: 1;
  pointer-events: auto;
}
.controls:focus-within {
  opacity: 1;
}
.controls button {
  flex: none;
  margin: 0 4px;
  padding: 0.8em 1.2em;
  border: 1px solid var(--line);
  border-radius: 0.93em;
  background: var(--raised);
}
.controls [aria-pressed='true'] {
  background: var(--accentFill);
  color: var(--onAccent);
}
