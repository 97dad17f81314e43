<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="./components/pole.svg" />
    <title>Operator console</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>The operator console needs JavaScript.</noscript>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
