<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Windlayer</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./src/preview.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="controls"></aside>
    <script type="module" src="./src/main.tsx"></script>
  </body>
</html>
