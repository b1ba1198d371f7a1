<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>SinceWe</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #151318;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* An iPhone wraps Korean between words. */
      :lang(ko) {
        word-break: keep-all;
      }
      /* As on a phone, a covered screen keeps its size and isn't drawn. */
      [aria-hidden="true"]:is([style*="display: none"], [style*="z-index: -1"]) {
        display: flex !important;
        content-visibility: hidden;
      }
      /* A desktop browser has no safe area, so whatever asks for one gets the pretend phone's. */
      .notch [style*="safe-area-inset"] {
        padding: 54px 0 30px !important;
      }
      .notch * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
