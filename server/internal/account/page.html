{{define "styles"}}
.counts { margin: 0; }
.counts div { display: flex; justify-content: space-between; gap: 16px; padding: 12px 0; border-top: 1px solid var(--border); }
.counts dd { margin: 0; font-weight: 700; }
{{end}}

{{define "error"}}
{{with .Error}}<p id="error" class="notice error" role="alert">{{.}}</p>{{end}}
{{end}}

{{define "content"}}
{{$locale := .Locale}}
{{with .Data}}

{{if eq .Step "email"}}
<form class="card" method="post" action="/delete-account?lang={{$locale}}">
  <p>{{.Text.Introduction}}</p>
  <label for="email">{{.Text.EmailLabel}}</label>
  <input id="email" name="email" type="email" autocomplete="email" maxlength="254" required value="{{.Email}}"
    {{if .Error}}aria-invalid="true" aria-describedby="error"{{end}}>
  {{template "error" .}}
  <button class="button">{{.Text.SendCode}}</button>
</form>
<section class="card">
  <h2>{{.Text.RemovedHeading}}</h2>
  <ul>{{range .Text.Removed}}<li>{{.}}</li>{{end}}</ul>
</section>

{{else if eq .Step "code"}}
<form class="card" method="post" action="/delete-account/verify?lang={{$locale}}">
  <p>{{.Text.CodeSentTo}} <strong>{{.Email}}</strong>.</p>
  <input type="hidden" name="email" value="{{.Email}}">
  <label for="code">{{.Text.CodeLabel}}</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="16" required autofocus
    {{if .Error}}aria-invalid="true" aria-describedby="error"{{end}}>
  {{template "error" .}}
  <button class="button">{{.Text.Continue}}</button>
  <button class="button tonal" formaction="/delete-account?lang={{$locale}}" formnovalidate>{{.Text.ResendCode}}</button>
</form>

{{else}}
<form class="card" method="post" action="/delete-account/confirm?lang={{$locale}}">
  <p>{{.Text.AccountLabel}} <strong>{{.Email}}</strong>.</p>
  <dl class="counts">
    <div><dt>{{.Text.UnusedUnits}}</dt><dd>{{.Summary.UnusedUnitCount}}</dd></div>
    <div><dt>{{.Text.Appointments}}</dt><dd>{{.Summary.FutureAppointmentCount}}</dd></div>
    <div><dt>{{.Text.Orders}}</dt><dd>{{.Summary.OrderCount}}</dd></div>
    <div><dt>{{.Text.Dependents}}</dt><dd>{{.Summary.DependentCount}}</dd></div>
  </dl>
  <p class="notice warning">{{.Text.Irreversible}}</p>
  <input type="hidden" name="token" value="{{.Token}}">
  <button class="button destructive">{{.Text.Delete}}</button>
  <a class="button tonal" href="/delete-account?lang={{$locale}}">{{.Text.Cancel}}</a>
</form>
{{end}}

<section class="card">
  <h2>{{.Text.KeptHeading}}</h2>
  <p>{{.Text.Kept}}</p>
</section>
{{end}}
{{end}}
