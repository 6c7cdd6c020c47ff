<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Meanwhile</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone.css" />
    <link rel="stylesheet" href="./push.css" />
    <link rel="stylesheet" href="./store.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phoneMain.tsx"></script>
  </body>
</html>
