<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Документ</title>
    <style>
      body {
        margin: 0;
        background: #e2e5e9;
        color: #171b1f;
        font: 16px sans-serif;
      }
      p {
        padding: 16px;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 8px;
      }
    </style>
    <script type="module" src="/vendor/viewer-page.js"></script>
  </head>
  <body>
    <p role="status">Открываем документ…</p>
  </body>
</html>
