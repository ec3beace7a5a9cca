/* Chromium 79 ignores `gap` on a flex container: use a grid, or margins on the items. */
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/600.css';
@import '@fontsource/roboto-condensed/800-italic.css';
@import './base.css';
@import './parts.css';
@import './controls.css';
@import './match.css';
@import './tournament.css';
@import './reflow.css';
@import './tv.css';
@import './venue.css';
@import './overlay.css';
