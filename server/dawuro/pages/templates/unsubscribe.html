{% extends "base.html" %}
{% block title %}Email alerts{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
{% if state == "subscribed" %}
<h1>Stop email alerts?</h1>
<p>We will stop emailing you about reports. Your account and your other alerts stay as they are.</p>
<form method="post"><button class="button">Unsubscribe</button></form>
{% elif state == "unsubscribed" %}
<h1>Email alerts are off</h1>
<p class="notice success">You will get no more emails about reports.</p>
<p>To turn them back on, open Dawuro and go to <strong>Account</strong>, then <strong>Alert settings</strong>.</p>
{% else %}
<h1>This link does not work</h1>
<p>It may have been cut short, or its account may have been deleted.</p>
<p>You can also stop email alerts in Dawuro: go to <strong>Account</strong>, then <strong>Alert settings</strong>.</p>
{% endif %}
{% endblock %}
