{{define "styles"}}{{template "results.css"}}{{end}}

{{define "content"}}
{{$page := .Data}}{{$text := .Data.Text}}
<section class="card">
  <h2 class="person">{{$page.PersonName}}</h2>
  <dl class="facts">
    <div><dt class="secondary">{{$text.BirthDate}}</dt><dd>{{$page.BirthDate}}</dd></div>
    <div><dt class="secondary">{{$text.OrderDate}}</dt><dd>{{$page.OrderDate}}</dd></div>
    <div><dt class="secondary">{{$text.Folio}}</dt><dd>{{$page.Folio}}</dd></div>
    <div>
      <dt class="secondary">{{$text.Branch}}</dt>
      <dd>{{$page.BranchName}}<br><a href="tel:{{$page.BranchPhone}}">{{$page.BranchPhoneText}}</a></dd>
    </div>
  </dl>
</section>

{{if $page.HasWithdrawnStudy}}<p class="notice warning">{{$text.Withdrawn}}</p>{{end}}

{{range $page.Studies}}
<section class="card">
  <div class="study-header">
    <h2>{{.Name}}</h2>
    {{with .ResultFileKey}}
    <a class="button tonal" href="{{$page.FilePathPrefix}}{{.}}" target="_blank">{{$text.OpenPDF}}</a>
    {{end}}
  </div>
  {{with .CorrectedOn}}<p class="notice">{{$text.Corrected}} {{.}}.</p>{{end}}
  {{if .HasCriticalValue}}<p class="notice error">{{$text.Critical}}</p>{{end}}

  {{with .Values}}
  <table>
    <thead>
      <tr><th scope="col">{{$text.Analyte}}</th><th scope="col">{{$text.Result}}</th><th scope="col">{{$text.Reference}}</th></tr>
    </thead>
    <tbody>
      {{range .}}
      <tr>
        <th scope="row">{{.Name}}</th>
        <td>
          <div class="result">
            <span><strong>{{.ValueText}}</strong> {{with .Unit}}<span class="secondary">{{.}}</span>{{end}}</span>
            {{if .FlagLabel}}<span class="chip {{.FlagClass}}">{{.FlagLabel}}</span>{{end}}
          </div>
        </td>
        <td class="secondary">{{with .ReferenceRange}}{{.}}{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
  {{end}}

  {{with .Reports}}
  <h3>{{$text.Report}}</h3>
  {{range .}}<p class="report">{{.}}</p>{{end}}
  {{end}}

  {{with .Images}}
  <div class="images">
    {{range .}}
    <figure>
      <a href="{{$page.FilePathPrefix}}{{.Key}}" target="_blank">
        <img src="{{$page.FilePathPrefix}}{{.Key}}" alt="{{$text.Image}}{{with .Label}}: {{.}}{{end}}" loading="lazy">
      </a>
      {{with .Label}}<figcaption class="secondary">{{.}}</figcaption>{{end}}
    </figure>
    {{end}}
  </div>
  <p class="secondary">{{$text.ImageNotice}}</p>
  {{end}}
</section>
{{end}}

<p class="secondary">{{$text.ExpiresOn}} {{$page.ExpiresOn}}.</p>
{{end}}
