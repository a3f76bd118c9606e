<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test Bank: 3-D Secure</title>
    <style>
      body {
        max-width: 360px;
        margin: 48px auto;
        padding: 0 24px;
        font:
          16px/24px system-ui,
          sans-serif;
      }
      button {
        width: 100%;
        margin-top: 12px;
        padding: 14px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1>Test Bank</h1>
    <p>
      Humula asks for {{ "%.2f" | format(payment.amount_halalas / 100) }} SAR from the card that
      ends in {{ payment.card.number[-4:] }}.
    </p>
    <form method="post">
      <button name="decision" value="approve">Approve</button>
      <button name="decision" value="reject">Reject</button>
    </form>
  </body>
</html>
