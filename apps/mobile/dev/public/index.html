<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hoofnote</title>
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
        max-width: 480px;
        margin: auto;
      }
      /* react-native-web ignores a switch's thumbColor while it is on, and draws a thinner track than a phone. */
      div:has(> input[role='switch']) {
        scale: 1.2;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100%;
        border-radius: 10px;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        scale: 0.82;
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
