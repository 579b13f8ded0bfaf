{% extends "core/layout.html" %}
{% load i18n %}

{% block content %}
<p style="margin:0">{% blocktranslate %}Enter this code in the app. It works once, for {{ lifetime_minutes }} minutes.{% endblocktranslate %}</p>
<p class="tint" style="margin:20px 0 0;padding:16px;background:#e1eefb;border-radius:16px;font-size:32px;font-weight:800;letter-spacing:6px;text-align:center">{{ code }}</p>
{% endblock %}

{% block footer %}{% translate "If you did not ask for this code, ignore this email. Never share the code with anyone." %}{% endblock %}
