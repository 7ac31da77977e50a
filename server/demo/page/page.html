<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Courier demo</title>
    <link rel="stylesheet" href="/demo/fonts.css" />
    <link rel="stylesheet" href="/demo/page/page.css" />
    <script type="module" src="/demo/page/main.js"></script>
  </head>
  <body>
    <main>
      <header>
        <hgroup>
          <h1>Ride a delivery</h1>
          <p>The real app and the real guest’s page, with made-up orders.</p>
        </hgroup>
        <dl>
          <div>
            <dt>Login</dt>
            <dd>{login}</dd>
          </div>
          <div>
            <dt>Password</dt>
            <dd>{password}</dd>
          </div>
        </dl>
      </header>

      <section id="controls" aria-label="Controls">
        <div class="tip">
          <h2>Try next</h2>
          <p id="hint" role="status"></p>
        </div>
        <button id="ride" data-testid="demo-ride">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <circle cx="5" cy="16" r="3.8" />
            <circle cx="19" cy="16" r="3.8" />
            <path d="M5 16l4-7h7.2L11.5 16H5m6.5 0L8 6.5m-1.5 0H10M19 16 15 5h2.5" />
          </svg>
          <span><b>Ride to the next stop</b> <small></small></span>
        </button>
        <button id="signal" data-testid="demo-signal" role="switch" aria-checked="true" aria-label="Signal">
          <span><b>Signal</b> <small></small></span>
          <i class="switch"></i>
        </button>
      </section>

      <section id="courier-side">
        <h2 class="caption">The courier’s phone</h2>
        <div class="device">
          <p class="status-bar">
            <time></time> <span class="fast">Fast-forward</span> <span class="cut">No signal</span>
            <span>Courier</span>
            <i class="bars"></i>
          </p>
          <iframe id="app" data-testid="demo-app" title="The courier’s app"></iframe>
        </div>
      </section>

      <section id="guest-side">
        <div class="caption">
          <h2>The guest’s page</h2>
          <div id="tabs" role="tablist" aria-label="Guests">
            <button role="tab" hidden><b></b> <small></small></button>
            <button role="tab" hidden><b></b> <small></small></button>
            <button role="tab" hidden><b></b> <small></small></button>
          </div>
        </div>
        <div class="device">
          <p class="status-bar">
            <time></time> <span class="fast">Fast-forward</span> <span>Guest</span> <i class="bars"></i>
          </p>
          <iframe id="guest" data-testid="demo-guest" title="The guest’s page" src="about:blank"></iframe>
          <div id="no-guest">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path d="M3 11l9-8 9 8M5.5 9.5V20H10v-6h4v6h4.5V9.5" />
            </svg>
            <b>No guest yet</b>
            <p>Take an order, and the page that its guest follows appears here.</p>
          </div>
        </div>
      </section>

      <section id="trouble">
        <h2>Make trouble</h2>
        <button id="rival" disabled><b>Another courier takes the offer</b> <small></small></button>
        <button id="cancel" disabled><b>Dispatch cancels the order</b> <small></small></button>
        <button id="move" disabled><b>Dispatch moves the door</b> <small></small></button>
      </section>
    </main>
  </body>
</html>
