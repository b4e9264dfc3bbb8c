<!doctype html>
<html lang="{{if eq .Page.Locale "en"}}en{{else}}es-MX{{end}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#007B8E">
  <title>{{.Page.Title}} · Aclara</title>
  <link rel="icon" href="data:,">
  <style nonce="{{.Nonce}}">
    {{template "layout.css"}}
    {{block "styles" .Page}}{{end}}
  </style>
</head>
<body>
  <header class="page-header">
    <div class="column">
      <p class="brand">
        <svg width="28" height="28" viewBox="0 0 24 24" aria-hidden="true">
          <path fill="currentColor" d="M12 1.5c4.2 4.7 8 8.9 8 13a8 8 0 0 1-16 0c0-4.1 3.8-8.3 8-13Z"/>
          <path class="brand-check" d="m8.3 14.6 2.7 2.7 4.9-5.3"/>
        </svg>
        Aclara
      </p>
      <h1>{{.Page.Title}}</h1>
    </div>
  </header>
  <main class="column">
    {{template "content" .Page}}
  </main>
</body>
</html>
