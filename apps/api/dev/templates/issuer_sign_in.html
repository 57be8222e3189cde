<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test account</title>
    <style>
      form {
        display: grid;
        gap: 12px;
        max-width: 320px;
        margin: 48px auto;
        font-family: system-ui, sans-serif;
      }
      input,
      button {
        padding: 12px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>Test account</h1>
      <p>This page stands in for Apple and Google. Any email signs in.</p>
      <label for="email">Email</label>
      <input id="email" name="email" type="email" value="platform@example.com" required />
      <button>Continue</button>
      <button name="cancel" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
