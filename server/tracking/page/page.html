<!doctype html>
<html lang="{language}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#FA6205" />
    <link rel="icon" href="data:," />
    <title>{yourOrder}</title>
    <!--style-->
  </head>
  <body>
    <main>
      <header>
        <p class="order row">
          <span id="venue" dir="auto">{yourOrder}</span>
          <span id="code" class="pill" hidden></span>
        </p>
        <div role="status">
          <h1 id="stage"></h1>
          <p id="detail"></p>
        </div>
        <noscript>{noScript}</noscript>
      </header>
      <div role="status"><p id="warning" class="card warning" hidden></p></div>
      <section id="arrival" class="card" hidden>
        <h2>{arrival}</h2>
        <p class="row"><time id="eta"></time> <span id="minutes" class="pill"></span></p>
        <p id="before" hidden></p>
      </section>
      <div role="status"><p id="late" class="card warning" hidden></p></div>
      <a id="call" class="card row" hidden>{call} <span id="phone"></span></a>
      <section id="progress" class="card" hidden>
        <h2>{progress}</h2>
        <ol id="stages"></ol>
      </section>
      <p id="updated"></p>
    </main>
    <!--scripts-->
  </body>
</html>
