{{define "content"}}
<section class="card">
  {{range .Data}}<p>{{.}}</p>{{end}}
</section>
{{end}}
