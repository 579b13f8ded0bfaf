{% extends "core/layout.html" %}
{% load i18n %}

{% block title %}{% translate "This link does not work" %}{% endblock %}

{% block heading %}{% translate "This link does not work" %}{% endblock %}

{% block content %}
<p style="margin:0">{% translate "Part of it may be missing. Open the link at the bottom of the latest email from this sender." %}</p>
{% endblock %}
