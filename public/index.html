<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1A1A" media="(prefers-color-scheme: dark)" />
    <title>Physio Practice</title>
    <link rel="icon" href="/app/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/app/icon-512.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f5f7;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url("/app/icon.svg") center / 72px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
        }
      }
      :focus-visible {
        outline: 2px solid #a65b05;
        outline-offset: -2px;
      }
      [data-scheme="dark"] :focus-visible {
        outline-color: #f5b556;
      }
      /*
       * A covered screen keeps its size. With none, its list would measure empty rows, draw every one of them
       * and lose its scroll position.
       */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* A text field shows its focus on the box around it. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Physio Practice needs JavaScript. Physio Practice benötigt JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
