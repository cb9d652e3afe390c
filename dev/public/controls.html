<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Otodana preview controls</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="/controls.css" />
  </head>
  <body>
    <script src="/dev/controls/index.bundle?platform=web&dev=true" defer></script>
  </body>
</html>
