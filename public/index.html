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
      /* The app removes the splash screen once its first screen is rendered. */
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 28px;
        color: #855b00;
        background: #f5f5f1;
      }
      #splash div {
        width: 160px;
        overflow: hidden;
        border-radius: 3px;
        background: #d9dad3;
      }
      #splash div::after {
        content: '';
        display: block;
        width: 40%;
        height: 5px;
        border-radius: 3px;
        background: currentColor;
        animation: slide 0.9s ease-in-out infinite alternate;
      }
      @keyframes slide {
        to {
          transform: translateX(150%);
        }
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          color: #ffc53d;
          background: #15171c;
        }
        #splash div {
          background: #39404d;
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
    <div id="splash" role="progressbar" aria-label="Rallybook">
      <svg viewBox="0 0 24 24" width="96" height="96">
        <path
          d="M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20M12 12Q10.6 6.4 14.59 2.34M12 12Q17.55 13.59 19.07 19.07M12 12Q7.85 16.01 2.34 14.59"
          fill="none"
          stroke="currentColor"
          stroke-width="1.8"
          stroke-linecap="round"
        />
      </svg>
      <div></div>
    </div>
  </body>
</html>
