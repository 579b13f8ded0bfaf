{% extends "core/layout.html" %}
{% load i18n %}

{% block content %}
{% if body %}
<p dir="auto" style="margin:0">{% for segment in body_segments %}{% if forloop.counter|divisibleby:2 %}<a class="link" href="{{ segment }}" style="color:#1864ab">{{ segment }}</a>{% else %}{{ segment|linebreaksbr }}{% endif %}{% endfor %}</p>
{% endif %}
{% if has_photo %}
<p class="tint" style="margin:16px 0 0;padding:12px 16px;background:#e1eefb;border-radius:16px">{% translate "The photo is attached to this email." %}</p>
{% endif %}
{% if map_url %}
<a class="button" href="{{ map_url }}" style="display:block;margin-top:20px;padding:16px;background:#1864ab;color:#ffffff;border-radius:16px;font-weight:700;text-align:center;text-decoration:none">{% translate "Open the map" %}</a>
{% endif %}
{% endblock %}

{% block footer %}
<p style="margin:0 0 8px">{% blocktranslate %}Sent by {{ sender }} with Wayflare, a personal safety app. Reply to this email to reach them.{% endblocktranslate %}</p>
<a class="link" href="{{ block_url }}" style="color:#1864ab">{% translate "Block or unblock this sender" %}</a>
{% endblock %}
