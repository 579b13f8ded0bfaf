{% extends "core/layout.html" %}
{% load i18n %}

{% block title %}{% translate "Block or unblock this sender" %}{% endblock %}

{% block heading %}
{% if is_blocked %}{% translate "This sender is blocked" %}
{% elif has_changed %}{% translate "This sender is unblocked" %}
{% else %}{% translate "Block this sender?" %}{% endif %}
{% endblock %}

{% block content %}
<p class="tint" style="margin:0 0 16px;padding:12px 16px;background:#e1eefb;border-radius:16px;font-weight:600">{{ sender }}</p>
<p style="margin:0">
{% if is_blocked %}{% translate "You no longer receive their Wayflare emails, even in an emergency." %}
{% elif has_changed %}{% translate "You will receive their emergency alerts and photos again." %}
{% else %}{% translate "You would no longer receive their Wayflare emails, even in an emergency. Their app would show that you blocked them." %}{% endif %}
</p>
<form method="post">
<button class="button" name="action" value="{{ is_blocked|yesno:'unblock,block' }}" style="width:100%;margin-top:20px;padding:16px;background:#1864ab;color:#ffffff;border:0;border-radius:16px;font:inherit;font-weight:700;cursor:pointer">
{% if is_blocked %}{% translate "Unblock" %}{% else %}{% translate "Block" %}{% endif %}
</button>
</form>
{% endblock %}

{% block footer %}{% translate "You can change your mind at any time with the same link. Text messages are not affected." %}{% endblock %}
