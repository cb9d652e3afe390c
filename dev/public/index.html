<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Otodana</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="/preview.css" />
    <script>
      // The server allows one origin for requests and for the sign-in redirect.
      if (location.hostname === '127.0.0.1') location.hostname = 'localhost';
    </script>
  </head>
  <!-- The body has no end tag, because Expo would insert the phone's entry point before it. -->
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
