button,
select {
  min-height: 48px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--violet);
  outline-offset: -2px;
}
button:active,
a[href]:active {
  opacity: 0.7;
}
@media (hover: hover) {
  a[href].card:hover,
  button.card:hover {
    border-color: var(--muted);
  }
}
.button {
  width: 100%;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--raised);
  font-weight: 600;
}
.button.primary {
  margin-top: 1em;
  background: var(--accentFill);
  color: var(--onAccent);
}
.more {
  width: 100%;
  color: var(--accent);
}
.rows + .more {
  border-top: 1px solid var(--line);
}
.tabs {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  border-radius: 14px;
  background: var(--raised);
}
.tabs button {
  flex: 1 0 0;
  min-width: max-content;
  padding: 0 2px;
  border: 4px solid transparent;
  border-radius: 14px;
  background-clip: padding-box;
  color: var(--muted);
  font-size: 0.93em;
}
.tabs [aria-selected='true'] {
  background-color: var(--accentFill);
  color: var(--onAccent);
}
.site main > .back {
  display: flex;
  align-self: flex-start;
  align-items: center;
  max-width: 100%;
  min-height: 48px;
  margin: -12px 0 0;
  padding: 12px 4px;
  color: var(--accent);
  font-weight: 600;
  word-break: break-word;
}
.back::before,
.dates button::before,
.picker::after {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  border: solid currentColor;
  border-width: 0 0 2px 2px;
  transform: rotate(45deg);
}
.back::before {
  margin-right: 8px;
}
.picker {
  position: relative;
}
.picker label {
  position: absolute;
  top: 0.6em;
  left: 15px;
  pointer-events: none;
}
.picker select {
  width: 100%;
  padding: 1.7em 40px 0.55em 14px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);
  text-overflow: ellipsis;
  appearance: none;
}
.picker::after {
  position: absolute;
  top: calc(50% - 8px);
  right: 18px;
  transform: rotate(-45deg);
  pointer-events: none;
}
