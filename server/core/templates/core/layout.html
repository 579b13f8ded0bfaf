{% load i18n %}{% get_current_language as language %}<!doctype html>
{# Shared by mails and pages. Styles are inline because some mail clients drop style elements. #}
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>{% block title %}{{ subject }}{% endblock %}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0e1621 !important; color: #eef3f9 !important; }
  .card { background: #182333 !important; border-color: #2a394d !important; }
  .muted { color: #a3b3c7 !important; }
  .link { color: #74c0fc !important; }
  .tint { background: #1b3550 !important; }
  .button { background: #74c0fc !important; color: #06223d !important; }
}
button:active { opacity: 0.8; }
</style>
</head>
<body class="page" style="margin:0;background:#f0f4f8;color:#14263d">
<div style="max-width:560px;margin:0 auto;padding:24px 16px;font:16px/1.5 'Open Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere;word-break:break-word">
<p style="margin:0 4px 16px;font-size:21px;font-weight:800"><span aria-hidden="true" style="color:#e03131">&#10040;</span> Wayflare</p>
<div class="card" role="main" style="padding:24px;background:#ffffff;border:1px solid #dbe3ec;border-radius:20px">
<h1 style="margin:0 0 12px;font-size:21px;line-height:1.3">{% block heading %}{{ subject }}{% endblock %}</h1>
{% block content %}{% endblock %}
</div>
<div class="muted" style="margin:16px 4px 0;font-size:13px;color:#51647d">{% block footer %}{% endblock %}</div>
</div>
</body>
</html>
