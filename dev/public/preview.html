<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Townbell preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/frame.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root"><p class="hint">Bundling the preview…</p></div>
    <script src="/dev/preview.bundle?platform=web&dev=true&hot=false&lazy=false"></script>
  </body>
</html>
