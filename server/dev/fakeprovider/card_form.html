<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake provider</title>
    <style>
      body {
        font:
          16px/1.5 system-ui,
          sans-serif;
        margin: 0 auto;
        max-width: 420px;
        padding: 20px;
        background: #fff;
        color: #0a1b26;
      }
      label {
        display: block;
        margin-top: 16px;
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        padding: 12px;
        border: 1px solid #8a9aa5;
        border-radius: 10px;
        font: inherit;
      }
      button {
        margin: 24px 0;
        border: 0;
        background: #066f86;
        color: #fff;
        font-weight: 600;
      }
      dd {
        margin: 0 0 8px;
        color: #4a5c68;
      }
      [role='alert'] {
        color: #b3261e;
      }
    </style>
  </head>
  <body>
    {{if .ReturnURL}}
    <button id="return" value="{{.ReturnURL}}">Return to Tidewire</button>
    <script>
      const returnButton = document.getElementById('return');
      // A browser cannot open the app's URL scheme, so there the dev app shows this page in a frame.
      returnButton.onclick = () =>
        parent === window
          ? location.assign(returnButton.value)
          : parent.postMessage(returnButton.value, '*');
      returnButton.click();
    </script>
    {{else}}
    <h1>Add a card</h1>
    <p>This is the fake provider. It takes test cards only.</p>
    <form method="post">
      <label
        >Card number <input name="cardNumber" inputmode="numeric" value="{{.CardNumber}}" required
      /></label>
      <label>Expiry <input name="expiry" value="{{.Expiry}}" required /></label>
      <p role="alert">{{.ErrorMessage}}</p>
      <button>Save card</button>
    </form>
    <dl>
      <dt>4242 4242 4242 4242<br />5555 5555 5555 4444</dt>
      <dd>Approved</dd>
      <dt>4000 0000 0000 9995</dt>
      <dd>Linked, but every top-up is declined</dd>
      <dt>4000 0000 0000 0002</dt>
      <dd>Declined</dd>
    </dl>
    {{end}}
  </body>
</html>
