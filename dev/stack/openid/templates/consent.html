<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>{{ provider }} stand-in</title>
  <style>
    form {
      display: grid;
      gap: 12px;
      max-width: 320px;
      margin: 48px auto;
      font: 16px/1.5 system-ui;
    }
    input,
    button {
      padding: 12px;
      font: inherit;
    }
  </style>
  <form method="post">
    <h1>{{ provider }} stand-in</h1>
    <label for="account">Account (a new name is a new user)</label>
    <input id="account" name="account" value="noura@example.test" required />
    <button>Continue</button>
    <button name="cancel" formnovalidate>Cancel</button>
  </form>
</html>
