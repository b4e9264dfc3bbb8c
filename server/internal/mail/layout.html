<!doctype html>
<html lang="{{if eq .Locale "en"}}en{{else}}es-MX{{end}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F5F7FA;font-family:Figtree,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#12262B">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;background:#FFFFFF;border-radius:16px">
<tr><td style="padding:24px;background:#007B8E;border-radius:16px 16px 48px 0;color:#FFFFFF;font-size:24px;font-weight:700">Aclara</td></tr>
<tr><td style="padding:24px 24px 8px">
<h1 style="margin:0 0 16px;font-size:22px;line-height:28px">{{.Heading}}</h1>
{{- with .Code}}
<p style="margin:0 0 16px;padding:16px;background:#E8F6F8;border-radius:12px;color:#006B7C;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">{{.}}</p>
{{- end}}
{{- range .Paragraphs}}
<p style="margin:0 0 16px;font-size:16px;line-height:24px">{{.}}</p>
{{- end}}
</td></tr>
<tr><td style="padding:16px 24px 24px;border-top:1px solid #E2E8F0;color:rgb(86,105,112);font-size:12px;line-height:18px">
{{- if eq .Locale "en"}}This is an automatic message. We will never ask you for a code by phone or text.
{{- else}}Este es un mensaje automático. Nunca te pediremos un código por teléfono ni por mensaje.{{end -}}
</td></tr>
</table>
</body>
</html>
