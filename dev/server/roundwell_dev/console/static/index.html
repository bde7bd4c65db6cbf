<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Roundwell dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="console.js"></script>
  </head>
  <body>
    <main class="page">
      <header>
        <div class="grow">
          <p class="eyebrow">Roundwell</p>
          <h1>Dev console</h1>
          <p class="muted">Play the pharmacy, the anticoagulation service and a colleague.</p>
        </div>
        <label>Organisation<select id="organisation"></select></label>
        <button id="open-phone" class="button">Open a phone</button>
      </header>

      <div class="layout">
        <nav aria-labelledby="acceptance-heading">
          <h2 id="acceptance-heading">Acceptance checks</h2>
          <div id="acceptance-checks" class="card list"></div>
        </nav>

        <div>
          <section>
            <h2 id="steps-title">Steps</h2>
            <div id="steps" class="card">
              <p class="muted">
                Choose an acceptance check. It opens a phone on fresh data, and its steps show here.
              </p>
            </div>
          </section>

          <div class="panels">
            <div>
              <section aria-labelledby="checks-heading">
                <h2 id="checks-heading">Pending double checks</h2>
                <div id="checks" class="card list"></div>
              </section>
              <section aria-labelledby="service-heading">
                <h2 id="service-heading">Anticoagulation service</h2>
                <div class="card list">
                  <div id="measurements"></div>
                  <div class="fields divided">
                    <label class="span-two"
                      >Daily doses in mg, as a repeating pattern<input id="doses" value="3, 1.5"
                    /></label>
                  </div>
                </div>
              </section>
              <section aria-labelledby="pharmacy-heading">
                <h2 id="pharmacy-heading">Pharmacy</h2>
                <div class="card list">
                  <div class="fields">
                    <label class="span-two">Patient<select id="patient"></select></label>
                  </div>
                  <div id="orders" class="divided"></div>
                  <form id="order-form" class="fields divided">
                    <label class="span-two"
                      >Drug<input name="drug" value="Doxycycline" required
                    /></label>
                    <label>Strength<input name="strength" value="100 mg" required /></label>
                    <label>Dose<input name="dose" value="1" inputmode="decimal" required /></label>
                    <label>Unit<input name="unit" value="tablet" required /></label>
                    <label>Times<input name="times" placeholder="Now, or 08:00, 20:00" /></label>
                    <label class="checkbox"
                      ><input type="checkbox" name="highRisk" />High risk</label
                    >
                    <button class="button span-two">Send order</button>
                  </form>
                </div>
              </section>
            </div>

            <div>
              <section aria-labelledby="deliveries-heading">
                <h2 id="deliveries-heading">Deliveries</h2>
                <div class="card list">
                  <label class="row checkbox"
                    ><input id="outage" type="checkbox" />The service and the pharmacy are
                    down</label
                  >
                  <div id="deliveries" class="divided"></div>
                </div>
              </section>
              <section aria-labelledby="messages-heading">
                <h2 id="messages-heading">Received by providers</h2>
                <div id="messages" class="card list"></div>
              </section>
              <section aria-labelledby="mail-heading">
                <h2 id="mail-heading">Mail</h2>
                <div id="mail" class="card list"></div>
              </section>
            </div>
          </div>
        </div>
      </div>
      <p id="status" role="status"></p>
    </main>
  </body>
</html>
