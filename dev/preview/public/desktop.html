<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Evenday</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: light-dark(#e8edf1, #0c0e11);
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 24px;
        box-shadow: 0 12px 48px #0004;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Evenday"></iframe>
  </body>
</html>
