<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="referrer" content="no-referrer" />
    <meta name="description" content="See who is already booked before you call a meeting." />
    <title>Quorate</title>
    <link rel="icon" href="/icons/mark.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
      }
    </style>
  </head>
  <body>
    <noscript>Quorate needs JavaScript. Quorate a besoin de JavaScript.</noscript>
    <div id="root">
      <img id="splash" src="/icons/mark.svg" width="88" height="88" alt="Quorate" />
    </div>
  </body>
</html>
