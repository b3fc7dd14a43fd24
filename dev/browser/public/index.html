<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:,">
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; }
      #root { display: flex; }
      #root > p { margin: auto; padding: 24px; font: 16px system-ui; }
    </style>
  </head>
  <body>
    <div id="root"><p>Building Hvilina. The first time takes about half a minute.</p></div>
  </body>
</html>
