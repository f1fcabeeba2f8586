{% extends "not_found.html" %}

{% block title %}Something went wrong{% endblock %}

{% block message %}
<h1>Something went wrong</h1>
<p>The problem is on our side. Please wait a few minutes.</p>
{% endblock %}

{% block action %}
<a class="button" href="">Try again</a>
{% endblock %}
