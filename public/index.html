<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <!-- With viewport-fit, iOS reports the safe areas that the screens keep clear of. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F4F6FA" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0B101C" />
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f4f6fa;
        /* A pull on the music must not reload the page. */
        overscroll-behavior: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0b101c;
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Tapoff needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
