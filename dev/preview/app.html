<!DOCTYPE html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Dawuro</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/node_modules/leaflet/dist/leaflet.css" />
  <link rel="stylesheet" href="/dev/preview/app.css" />
  <link rel="stylesheet" href="/dev/preview/map/map.css" />
  <div id="root"></div>
  <div id="splash">Loading Dawuro…</div>
  <script
    defer
    src="/dev/preview/main.bundle?platform=web"
    onerror="splash.textContent = 'The build failed. See the terminal.'"
  ></script>
</html>
