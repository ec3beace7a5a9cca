/* The colour variables come from constants/, with the page. */
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  min-width: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}
h1,
h2 {
  font: inherit;
}
b {
  font-weight: 600;
}
ol,
ul {
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
time {
  white-space: nowrap;
}
.display {
  font-family: 'Roboto Condensed', 'Arial Narrow', sans-serif;
  font-style: italic;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
  text-transform: uppercase;
}
.muted,
.caption {
  color: var(--muted);
}
.caption {
  font-size: 0.87em;
  font-weight: 400;
}
.grow {
  flex: 1;
}
.name {
  overflow: hidden;
  text-overflow: ellipsis;
}
.spoken,
.stale:empty {
  position: absolute;
  width: 1px;
  height: 1px;
  padding: 0;
  overflow: hidden;
  clip-path: inset(50%);
}
.ball {
  flex: none;
  width: 1.1em;
  height: 1.1em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}
.site,
.site main,
.stack,
.section {
  display: flex;
  flex-direction: column;
}
.site main > :not(:last-child),
.stack > :not(:last-child) {
  margin-bottom: 1.07em;
}
.site {
  max-width: 1200px;
  min-height: 100vh;
  margin: auto;
  padding: clamp(16px, 3vw, 32px) 16px 24px;
}
.site main {
  flex: 1;
}
.site footer {
  display: flex;
  justify-content: center;
  align-items: center;
  padding-top: 32px;
}
.site footer .ball {
  margin-right: 8px;
}
.site footer .ball,
.empty .ball {
  color: var(--accent);
}
.section > :not(:last-child) {
  margin-bottom: 0.6em;
}
.section > h2 {
  color: var(--muted);
  letter-spacing: 0.04em;
}
.columns {
  display: grid;
  gap: 16px 24px;
  align-items: start;
}
@media (min-width: 800px) {
  .columns {
    grid-template-columns: 1fr 1fr;
  }
}
.header {
  display: flex;
  align-items: center;
}
.header > * + * {
  margin-left: 12px;
}
.header .display {
  font-size: clamp(1.44rem, 4vw, 2.1rem);
}
.header h1 > :first-child {
  display: block;
  overflow: inherit;
  text-overflow: inherit;
}
