<!doctype html>
<!-- ─── Outside phone: the page ─────────────────────────────────────────────── -->
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Outside phone</title>
    <link rel="icon" href="logo.png" />
    <link rel="stylesheet" href="styles.css" />
    <script src="main.js" defer></script>
  </head>
  <body>
    <main>
      <header>
        <img src="logo.png" alt="" width="48" height="48" />
        <div>
          <h1>Outside phone</h1>
          <p>The other end of your Dialfinch calls.</p>
        </div>
      </header>

      <form id="line" class="pane" autocomplete="off">
        <div id="roles" role="radiogroup" aria-label="What this page plays">
          <label><input type="radio" name="role" value="caller" checked />Caller</label>
          <label><input type="radio" name="role" value="mobile" />Mobile</label>
          <label><input type="radio" name="role" value="desk" />Desk phone</label>
        </div>
        <p data-for="caller">A customer who rings the company, or is rung by it.</p>
        <p data-for="mobile">An employee’s own mobile. Use the number verified in Settings.</p>
        <p data-for="desk">Link a desk phone in the app’s Settings, then paste its details here.</p>
        <label data-for="desk">SIP username<input id="desk-user" spellcheck="false" /></label>
        <div class="row">
          <label data-for="caller"
            >Your number<input id="caller-number" type="tel" value="07700 900123"
          /></label>
          <label data-for="mobile"
            >Mobile number<input id="mobile-number" type="tel" value="07700 900101"
          /></label>
          <label data-for="desk">SIP password<input id="desk-password" type="password" /></label>
          <button>Connect</button>
        </div>
        <p id="line-status" role="status"></p>
      </form>

      <form id="dial" class="pane" autocomplete="off">
        <div class="row">
          <label>Number to dial<input id="to" type="tel" /></label>
          <button class="go">Call</button>
          <button id="fax" type="button" data-for="caller mobile">Fax</button>
        </div>
        <p id="dial-status" role="status"></p>
        <div id="shortcuts" role="group" aria-label="The sample company’s numbers"></div>
        <div>
          <label class="tick" data-for="caller"
            ><input id="withhold" type="checkbox" />Withhold my number</label
          >
          <label class="tick"
            ><input id="use-tone" type="checkbox" />Send a tone in place of my voice</label
          >
        </div>
      </form>

      <form id="texts" class="pane" autocomplete="off" data-for="caller mobile">
        <div id="text-log" role="log" aria-label="Texts"></div>
        <label>Text to<input id="text-to" type="tel" value="020 7946 0101" /></label>
        <div class="row">
          <label>Your text<input id="text-body" required /></label>
          <button>Text</button>
        </div>
        <p id="text-status" aria-live="polite"></p>
      </form>
    </main>

    <dialog id="call" aria-labelledby="call-stage">
      <p id="call-stage" role="status"></p>
      <h2 id="call-number"></h2>
      <p id="call-name"></p>
      <p id="keys-received" data-during="connected"></p>
      <output id="keys-sent" aria-label="Keys sent" data-during="connected"></output>
      <div id="keypad" role="group" aria-label="Keypad" data-during="connected"></div>
      <label class="tick" data-during="connected"><input id="mute" type="checkbox" />Mute</label>
      <div class="row">
        <button id="answer" class="go" data-during="incoming">Answer</button>
        <button id="hang-up" class="stop">Hang up</button>
      </div>
      <audio id="far-end"></audio>
    </dialog>
  </body>
</html>
