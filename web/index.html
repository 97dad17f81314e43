<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Haircut Salon</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="preload" href="/client-config" as="fetch" crossorigin vite-ignore />
    <link rel="preload" href="../build/fonts/icons.woff2" as="font" crossorigin />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
