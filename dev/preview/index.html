<!DOCTYPE html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Dawuro preview</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      display: grid;
      place-items: center;
      height: 100dvh;
      margin: 0;
      color-scheme: light dark;
      background: light-dark(#cbd5e1, #020617);
    }
    iframe {
      width: min(390px, 100vw);
      height: min(844px, 100dvh);
      border: 0;
      border-radius: clamp(0px, 100vw - 440px, 16px);
      box-shadow: 0 0 0 1px #64748b55, 0 16px 48px #0f172a33;
    }
  </style>
  <!-- In a frame, the app's window has a phone's dimensions. -->
  <iframe title="Dawuro" src="/dev/preview/app.html"></iframe>
</html>
