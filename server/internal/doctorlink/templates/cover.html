{{define "styles"}}
.language { justify-self: center; padding: 12px 16px; }
{{end}}

{{define "content"}}
<form class="card" method="post">
  <h2>{{.Data.CoverHeading}}</h2>
  <p>{{.Data.CoverMessage}}</p>
  <button class="button">{{.Data.CoverButton}}</button>
  <p class="secondary">{{.Data.CoverNotice}}</p>
</form>
<a class="language" href="?lang={{.Data.OtherLocale}}" lang="{{.Data.OtherLocale}}">{{.Data.OtherLanguageName}}</a>
{{end}}
