<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>Date Record</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: 2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Date Record needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
