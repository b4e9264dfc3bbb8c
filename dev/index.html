<!DOCTYPE html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Aclara</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/phone.css" />
    <link rel="stylesheet" href="./preview/controls.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="preview"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
