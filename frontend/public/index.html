<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0f172a;
      }
      #root {
        display: flex;
      }
      /* A tab that has been left stays behind the open one, where the Tab key would still reach it. */
      [aria-hidden='true'] main {
        visibility: hidden;
      }
      /* A text field shows its focus by its own border. */
      :focus-visible:not(textarea, input:not([type='range'])) {
        outline: 2px solid #f8fafc;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
