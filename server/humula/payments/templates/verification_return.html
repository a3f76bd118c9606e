<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="0; url=humula://payment-return" />
    <title>حمولة · Humula</title>
    <style>
      body {
        margin: 0;
        padding: 25vh 24px 0;
        background: #fffbf7;
        color: #211f1c;
        font:
          17px/26px system-ui,
          sans-serif;
        text-align: center;
      }
      a {
        display: inline-block;
        margin-top: 16px;
        padding: 14px 24px;
        border-radius: 16px;
        background: #bc4008;
        color: #fff;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <p>ارجع إلى التطبيق لترى نتيجة الدفع.</p>
    <p lang="en" dir="ltr">Go back to the app to see the result of your payment.</p>
    <a href="humula://payment-return">افتح حمولة · Open Humula</a>
  </body>
</html>
