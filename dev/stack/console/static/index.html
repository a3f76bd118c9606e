<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Humula console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/console.css" />
    <script type="module" src="/static/console.mjs"></script>
  </head>
  <body>
    <header>
      <h1>Humula <span>console</span></h1>
      <p id="result" role="status"></p>
    </header>
    <main>
      <section>
        <h2>SMS</h2>
        <div id="messages" data-empty="No message yet. Ask for a code in the app."></div>
        <h3>Test logins</h3>
        <div id="logins"></div>
      </section>

      <section>
        <h2>Drivers</h2>
        <p id="driver-mode"></p>
        <div id="driver-controls" class="buttons"></div>
        <h3>Offers</h3>
        <div id="offers" data-empty="No order is searching."></div>
        <h3>Fleet</h3>
        <div id="drivers"></div>
      </section>

      <section>
        <h2>Payments</h2>
        <div id="payment-controls" class="buttons"></div>
        <h3>Test cards, with any future expiry and any security code</h3>
        <div id="cards"></div>
      </section>

      <section>
        <h2>Server</h2>
        <p id="clock"></p>
        <div id="clock-controls" class="buttons"></div>
        <h3>Faults</h3>
        <div id="fault-controls" class="buttons"></div>
      </section>
    </main>
  </body>
</html>
