<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Shown until the script arrives, which takes seconds on a weak connection. */
      .waiting {
        flex: 1;
        margin: 0;
        padding-top: 40vh;
        background: #22272d;
        color: #f3f5f7;
        font: 18px sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p class="waiting">
        Загружаем магазин…<noscript><br />Для этого включите JavaScript.</noscript>
      </p>
    </div>
  </body>
</html>
