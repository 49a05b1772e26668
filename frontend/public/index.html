<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <!-- Seen before any script runs, so the page's and the accent's colours are repeated here. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
        hyphens: auto;
        -webkit-hyphens: auto;
        /* Only long compounds, such as German and Hungarian have. */
        hyphenate-limit-chars: 15 5 5;
        -webkit-hyphenate-limit-before: 6;
        -webkit-hyphenate-limit-after: 6;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1120;
        }
      }
      /* Inside the edge, where no scrolling parent cuts it off. Text fields draw their own. */
      :focus-visible:not(input, textarea) {
        outline: 2px solid #111827;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: '';
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid #4a6fe333;
        border-top-color: #4a6fe3;
        border-radius: 50%;
        animation: turn 0.75s linear infinite;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This website needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
