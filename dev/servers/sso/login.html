<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <link rel="icon" href="data:," />
    <title>Harbour Lane staff login</title>
    <style>
      body {
        max-width: 22rem;
        margin: 4rem auto;
        padding: 0 1rem;
        font:
          16px system-ui,
          sans-serif;
      }
      form,
      label {
        display: grid;
        gap: 0.75rem;
      }
      input,
      button {
        min-height: 44px;
        font: inherit;
      }
      p {
        color: #8f2626;
      }
    </style>
  </head>
  <body>
    <h1>Harbour Lane staff login</h1>
    <form method="post">
      <label>E-mail <input name="email" type="email" required /></label>
      <label>Password <input name="password" type="password" required /></label>
      <p role="alert">{{problem}}</p>
      <button>Log in</button>
      <button name="cancel" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
