<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Evenday</title>
    <link rel="icon" href="data:," />
    <script>
      // Sheets and charts measure the window, so only a frame can narrow the app.
      if (window.innerWidth > 600) {
        location.replace('/preview/desktop.html');
      }
    </script>
    <link rel="stylesheet" href="/preview/tailwind.css" />
    <link rel="stylesheet" href="/preview/preview.css" />
    <script defer src="/preview/bundle.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
