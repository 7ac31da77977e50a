<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#FA6205" />
    <link rel="icon" href="data:," />
    <title>Your order</title>
    <!--style-->
  </head>
  <body>
    <main>
      <header>
        <p class="order">
          <span id="venue">Your order</span>
          <span id="code" hidden></span>
        </p>
        <div role="status">
          <h1 id="stage"></h1>
          <p id="detail"></p>
        </div>
        <noscript>Turn on JavaScript to follow your order.</noscript>
      </header>
      <section id="arrival" class="card" hidden>
        <h2>Estimated arrival</h2>
        <p class="arrival"><time id="eta"></time> <span id="minutes"></span></p>
        <p id="late" hidden>Running late. Sorry for the wait.</p>
      </section>
      <section id="progress" class="card" hidden>
        <h2>Progress</h2>
        <ol id="stages"></ol>
      </section>
      <p id="updated"></p>
    </main>
    <!--scripts-->
  </body>
</html>
