<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/api/menu" as="fetch" crossorigin />
    <link rel="preload" href="/api/branch" as="fetch" crossorigin />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #opening {
        margin: auto;
        color: GrayText;
        font: 1rem system-ui;
      }
      /* A placeholder keeps the font's own line, too short for the dots under Arabic letters. */
      input::placeholder {
        overflow: visible;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to order. فعّل JavaScript لإتمام الطلب.</noscript>
    <div id="root">
      <p id="opening">Loading… · <span lang="ar" dir="rtl">جارٍ التحميل…</span></p>
    </div>
  </body>
</html>
