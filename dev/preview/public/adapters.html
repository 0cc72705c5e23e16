<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Evenday adapters</title>
    <link rel="icon" href="data:," />
    <script defer src="/preview/bundle.js"></script>
  </head>
</html>
