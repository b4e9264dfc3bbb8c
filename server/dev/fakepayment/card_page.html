<!DOCTYPE html>
<html lang="{{.Text.Language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.Text.Title}}</title>
<link rel="icon" href="data:,">
<style>
  :root {
    color-scheme: light dark;
    --background: light-dark(#f6f7fb, #12131a);
    --surface: light-dark(#fff, #1d1f2a);
    --border: light-dark(#dfe2ec, #343849);
    --input-border: light-dark(#858ba0, #7c829a);
    --text: light-dark(#191c2b, #f1f2f8);
    --text-secondary: light-dark(#585e75, #a9aec3);
    --primary: light-dark(#3a3f9e, #b4b9ff);
    --on-primary: light-dark(#fff, #14163d);
    --error: light-dark(#b42318, #ff8f87);
    --warning: light-dark(#925400, #f5be63);
    --warning-container: light-dark(#fff2db, #382a10);
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--background); color: var(--text); font: 1rem/1.4 system-ui, sans-serif; }
  main { display: grid; gap: 16px; max-width: 440px; margin: auto; padding: 20px 16px 32px; }
  header { display: grid; justify-items: center; gap: 2px; }
  h1 { font-size: 2rem; letter-spacing: -0.02em; }
  h1 small { font-size: 0.875rem; font-weight: 500; letter-spacing: 0; }
  h2 { font-size: 1rem; }
  .secondary { color: var(--text-secondary); font-size: 0.875rem; }
  .centered { text-align: center; }
  .badge { margin-bottom: 8px; padding: 3px 10px; border-radius: 12px; background: var(--warning-container); color: var(--warning); font-size: 0.75rem; font-weight: 600; }
  .card { display: grid; gap: 14px; padding: 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); }
  .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 8px 12px; }
  label { display: block; margin-bottom: 4px; font-size: 0.875rem; font-weight: 600; }
  input { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--input-border); border-radius: 10px; background: none; color: inherit; font: inherit; }
  input[aria-invalid='true'] { border-color: var(--error); }
  :focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
  .error { margin-top: 4px; color: var(--error); font-size: 0.875rem; }
  button { font: inherit; cursor: pointer; }
  button:active, a:active { opacity: 0.7; }
  .primary { display: grid; place-items: center; min-height: 50px; border: 0; border-radius: 10px; background: var(--primary); color: var(--on-primary); font-weight: 700; text-decoration: none; }
  .test-card { min-height: 52px; padding: 6px 12px; border: 1px solid var(--border); border-radius: 10px; background: var(--surface); color: inherit; font-size: 0.875rem; font-weight: 600; text-align: left; }
  .test-card span { display: block; font-weight: 400; }
</style>
</head>
<body>
<main>
  <header>
    <p class="badge">{{.Text.TestMode}}</p>
    <p class="secondary">{{.Text.Merchant}}</p>
    <h1>{{.Amount}} <small>MXN</small></h1>
    <p class="secondary">{{.Text.Reference}} {{.Reference}}</p>
  </header>
{{if .IsOpen}}
  <form class="card" method="post">
    <div>
      <label for="number">{{.Text.Number}}</label>
      <input id="number" name="number" value="{{.Form.Number}}" inputmode="numeric" autocomplete="off" placeholder="0000 0000 0000 0000"
        {{if .FormErrors.Number}}aria-invalid="true" aria-describedby="number-error"{{end}}>
      {{if .FormErrors.Number}}<p class="error" id="number-error" role="alert">{{.Text.NumberError}}</p>{{end}}
    </div>
    <div class="columns">
      <div>
        <label for="expiry">{{.Text.Expiry}}</label>
        <input id="expiry" name="expiry" value="{{.Form.Expiry}}" inputmode="numeric" autocomplete="off" placeholder="{{.Text.ExpiryHint}}"
          {{if .FormErrors.Expiry}}aria-invalid="true" aria-describedby="expiry-error"{{end}}>
        {{if .FormErrors.Expiry}}<p class="error" id="expiry-error" role="alert">{{.Text.ExpiryError}}</p>{{end}}
      </div>
      <div>
        <label for="securityCode">{{.Text.SecurityCode}}</label>
        <input id="securityCode" name="securityCode" value="{{.Form.SecurityCode}}" inputmode="numeric" autocomplete="off" placeholder="123"
          {{if .FormErrors.SecurityCode}}aria-invalid="true" aria-describedby="security-code-error"{{end}}>
        {{if .FormErrors.SecurityCode}}<p class="error" id="security-code-error" role="alert">{{.Text.SecurityCodeError}}</p>{{end}}
      </div>
    </div>
    <button class="primary">{{.Text.Pay}} {{.Amount}}</button>
    <p class="secondary centered">{{.Text.Privacy}}</p>
  </form>
  <div>
    <h2>{{.Text.TestCardsTitle}}</h2>
    <p class="secondary">{{.Text.TestCardsHint}}</p>
  </div>
  <div class="columns">
    {{range .Text.TestCards}}
    <button class="test-card" type="button" value="{{.Number}}">{{.Label}} <span class="secondary">•••• {{slice .Number 12}}</span></button>
    {{end}}
  </div>
  <script>
    const fields = document.forms[0].elements;
    for (const button of document.querySelectorAll('.test-card')) {
      button.addEventListener('click', () => {
        fields.number.value = button.value.replace(/(\d{4})(?=\d)/g, '$1 ');
        fields.expiry.value = `12/${(new Date().getFullYear() + 3) % 100}`;
        fields.securityCode.value = '123';
        window.scrollTo(0, 0);
      });
    }
  </script>
{{else}}
  <section class="card centered">
    <h2>{{if .IsExpired}}{{.Text.ExpiredTitle}}{{else}}{{.Text.SubmittedTitle}}{{end}}</h2>
    <p class="secondary">{{if .IsExpired}}{{.Text.ExpiredBody}}{{else}}{{.Text.SubmittedBody}}{{end}}</p>
    <a class="primary" id="return" href="{{.ReturnURL}}">{{.Text.Return}}</a>
  </section>
  <script>
    const returnLink = document.getElementById('return');
    // The app's browser preview frames this page and cannot observe a navigation to an app link.
    if (window.parent !== window) {
      returnLink.addEventListener('click', event => {
        event.preventDefault();
        window.parent.postMessage({type: 'aclara:redirect', url: returnLink.href}, '*');
      });
    }
    {{if not .IsExpired}}returnLink.click();{{end}}
  </script>
{{end}}
</main>
</body>
</html>
