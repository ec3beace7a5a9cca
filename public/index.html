<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Until the app has loaded and applies the chosen theme. */
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
        background: light-dark(#f5f5f1, #15171c);
      }
      #root {
        display: flex;
      }
      #root:empty::after {
        content: '';
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid #ffc53d;
        border-left-color: transparent;
        border-radius: 50%;
        animation: turn 1s linear infinite;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
      /* A stray pull must not reload a match, nor two quick points zoom it. */
      html,
      body {
        overscroll-behavior: none;
      }
      * {
        touch-action: manipulation;
      }
      [tabindex='-1'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
