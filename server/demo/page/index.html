<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Haircut Salon demo</title>
    <link rel="icon" href="../../../assets/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main>
      <header>
        <h1>From ticket to prize</h1>
        <p>
          A two-minute tour. The sample chain, its customers and its prizes are made up, and nothing leaves this
          computer.
        </p>
        <nav aria-label="The product">
          <a href="/app/" target="_blank">Open the app in a tab</a>
          <button id="console" class="link">Open the console as admin</button>
          <a id="to-bad-day" href="#bad-day" hidden>See a bad day</a>
          <a href="/openapi.json">API reference</a>
        </nav>
      </header>

      <section class="clock" aria-label="The demo's clock">
        <p><span id="zone" class="label">Clock</span> <time id="now"></time></p>
        <div class="buttons">
          <button data-advance="hour">+1 hour</button>
          <button data-advance="day">+1 day</button>
          <button data-advance="month">+1 month</button>
          <button id="real-time">Real time</button>
        </div>
        <p id="problem" role="alert"></p>
      </section>

      <ol>
        <li>
          <h2>Sign in</h2>
          <p>In the app, open <b>Survey</b> and sign in with any address. No email is sent: its link arrives here.</p>
          <ul id="links" aria-label="Sign-in links" aria-live="polite"></ul>
          <p id="no-links" class="empty">No sign-in link is waiting.</p>
        </li>
        <li>
          <h2>Scan today’s ticket</h2>
          <p>Press <b>Scan ticket</b>. Show the camera a photo of this one, or type its code.</p>
          <p id="no-stores" class="empty" hidden>There is no store yet. Add one in the console to get a ticket.</p>
          <div id="ticket" hidden>
            <div class="stub">
              <label for="store" class="label">Store</label>
              <select id="store"></select>
              <div class="buttons">
                <button id="copy">Copy code</button>
                <button id="new-ticket">New ticket</button>
              </div>
            </div>
            <figure>
              <img id="code128" alt="The ticket as a barcode" />
              <img id="qrcode" alt="The ticket as a QR code" />
              <figcaption><output id="code" aria-label="Ticket code"></output></figcaption>
            </figure>
          </div>
          <p id="no-machine" hidden>
            To work a ticket machine and watch the wait change, choose a store listed under <b>Connected</b>.
          </p>
          <div id="machine" hidden>
            <p>This store’s simulated machine has issued the ticket, and the app takes no other code here.</p>
            <div class="buttons">
              <button data-event="started">Start its cut</button>
              <button data-event="finished">Finish its cut</button>
              <output id="queue" aria-label="The queue"></output>
            </div>
          </div>
        </li>
        <li>
          <h2>Answer the survey</h2>
          <p>It opens an hour after the scan, so press <b>+1 hour</b>. Five faces earn a stamp.</p>
        </li>
        <li>
          <h2>Hold the draw</h2>
          <p>
            Press <b>+1 month</b>, then run it as head office would. There are more prizes than entrants, so you will
            win.
          </p>
          <div class="buttons">
            <button id="draw" class="primary">Run last month’s draw</button>
            <output id="draw-result" aria-label="Result of the draw"></output>
          </div>
        </li>
        <li>
          <h2>Come back for your prize</h2>
          <p>Results show with your next stamp. Scan the new day’s ticket, press <b>+1 hour</b>, and answer again.</p>
        </li>
      </ol>

      <section id="bad-day" aria-labelledby="bad-day-title" hidden>
        <h2 id="bad-day-title">On a bad day</h2>
        <div id="bad-no-machine" class="scene">
          <p>A moving turn and a wrong machine need a store with a ticket machine.</p>
          <div class="buttons"><button id="choose-connected">Choose a connected store</button></div>
        </div>
        <div id="bad-machine" hidden>
          <p class="at"><b id="bad-store"></b> <span id="bad-queue"></span></p>
          <div class="scene">
            <h3>Your turn</h3>
            <p>Join the line, scan that ticket in the app, and watch its card as the others are called.</p>
            <div class="buttons">
              <button id="join-line">Join a long line</button>
              <button id="call-next">Call the next customer</button>
            </div>
            <output id="turn" aria-label="The ticket’s turn"></output>
          </div>
          <div class="scene">
            <h3>A start out of turn</h3>
            <p>A child is cut beside a parent. Everyone else stays counted, and keeps their place.</p>
            <div class="buttons"><button id="out-of-turn">Start a newcomer first</button></div>
          </div>
          <div class="scene">
            <h3>A wrong machine</h3>
            <p>
              The app stops giving minutes and turns, and the console’s <b>Desk</b> and <b>Overview</b> say why. Missing
              starts take time to notice, so that button moves the clock on two hours.
            </p>
            <div class="buttons">
              <button data-fault="clock">Wrong clock</button>
              <button data-fault="no_starts">No starts</button>
              <button data-fault="no_issues">No tickets</button>
              <button data-fault="numbers_reused">Reused numbers</button>
              <button data-fault="rejected">Garbled reports</button>
            </div>
            <div class="buttons">
              <button id="mend" class="primary">Mend the machine</button>
              <output id="fault" aria-label="The machine"></output>
            </div>
          </div>
        </div>
        <div class="scene">
          <h3>A storm</h3>
          <p>Head office ends today’s entry everywhere. See <b>Map</b> in the app. Those in line keep their turn.</p>
          <div class="buttons">
            <button id="end-entry">End today’s entry</button>
            <button id="reopen">Reopen</button>
            <output id="storm" aria-label="Today’s entry"></output>
          </div>
        </div>
      </section>
    </main>
    <aside aria-label="The app">
      <iframe name="app" title="The customer app" src="/app/" loading="lazy"></iframe>
    </aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
