<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Equestrian</title>
    <link rel="icon" href="/src/icon.svg" />
    <script type="module" src="/src/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
