<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Returning to Otodana</title>
    <link rel="icon" href="/favicon.svg" />
  </head>
  <body>
    <script>
      window.opener?.postMessage(location.href, location.origin);
    </script>
  </body>
</html>
