{% extends "not_found.html" %}

{% block title %}Something went wrong{% endblock %}

{% block message %}
<h1>Something went wrong</h1>
<p>The problem is on our side. Reload this page in a few minutes.</p>
{% endblock %}
