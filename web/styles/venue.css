.venue {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 1fr 26rem;
  gap: 2rem;
  min-height: 0;
  font-size: 1.5rem;
}
.venue .header h1 {
  overflow: hidden;
  font-size: 4.4rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.venue .header p {
  font-size: 1.8rem;
}
.hall {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(0, 1fr);
  gap: 0.5em;
  min-height: 0;
}
.hall .fixture {
  justify-content: center;
  padding: 0.6em 0.8em;
  white-space: nowrap;
}
.hall .team {
  flex: 1;
  max-height: 3em;
}
.hall .score {
  font-size: 2em;
  line-height: 1;
}
.hall .caption > * {
  overflow: hidden;
  text-overflow: ellipsis;
}
.venue .coming h2 {
  margin-bottom: 0.9rem;
  font-size: 2.2rem;
}
.coming .rows > li {
  display: grid;
  padding: 0.55em 0;
  white-space: nowrap;
}
.pairing {
  display: flex;
  flex-wrap: wrap;
  font-size: 0.9em;
}
.pairing b + b::before {
  content: '–';
  margin: 0 0.3em;
}
.venue .coming .caption {
  white-space: normal;
}
.coming time {
  color: var(--accent);
  font-weight: 600;
}
.qr {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  align-items: center;
  min-height: 0;
  text-align: center;
}
.qr img {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
  max-height: 23rem;
  object-fit: contain;
}
.qr p {
  margin-top: 1rem;
  font-size: 1.9rem;
}
/* A screen that stands upright. */
@media (max-aspect-ratio: 1/1) {
  .venue {
    grid-template: minmax(0, 1fr) auto / 1fr;
  }
  .hall {
    zoom: 1.4;
  }
  .venue > :last-child {
    flex-direction: row;
    min-height: 22rem;
    zoom: 1.7;
  }
  .venue .coming {
    flex: 1.5;
    margin: 0 1.07em 0 0;
  }
  .coming .card {
    flex: 1;
  }
}
.tv .ranking,
.tv .heat,
.tv .ranked {
  flex: 1;
  min-height: 0;
}
.tv .ranking h2,
.tv .heat h2 {
  margin-bottom: 0.35em;
  color: var(--accent);
  font-size: 1.7em;
}
/* Up to eight places to a column. */
.tv .ranked {
  display: grid;
  grid-auto-flow: column;
  grid-auto-columns: minmax(0, 1fr);
  grid-template-rows: repeat(auto-fit, minmax(12%, 1fr));
  column-gap: 2em;
}
.tv .ranked > li {
  padding: 0;
}
.tv .ranked > :nth-child(9) {
  border: 0;
}
.tv .ranking .ranked {
  font-size: 2.6rem;
}
.tv .heat .ranked {
  font-size: 4.4rem;
}
.tv .heat .badge {
  font-size: 2.2rem;
}
.tv .rankings {
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(21rem, 1fr));
  grid-auto-rows: minmax(0, 1fr);
  min-height: 0;
}
.tv [data-multiple='true'] .ranking h2,
.tv [data-multiple='true'] .ranking .ranked {
  font-size: 1.7rem;
  white-space: nowrap;
}
.tv [data-multiple='true'] .more {
  display: none;
}
