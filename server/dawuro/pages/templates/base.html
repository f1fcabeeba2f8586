{% set logo %}{% include "logo.svg" %}{% endset %}
<!doctype html>
<html lang="en-GH">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{% block title required %}{% endblock %} · Dawuro</title>
<link rel="icon" href="data:image/svg+xml,{{ logo | urlencode }}">
{% block head %}{% endblock %}
{# Inline styles save a round trip on a slow connection. #}
<style>
{% include "base.css" %}
{% block styles %}{% endblock %}
</style>
</head>
<body>
<header>{{ logo }}<strong>Dawuro</strong>{% block header %}{% endblock %}</header>
<main>
{% block content required %}{% endblock %}
</main>
<footer>
<p>Dawuro is independent, not a government service. It cannot promise that any authority will act.</p>
<nav aria-label="Legal"><a href="/privacy">Privacy</a><a href="/terms">Terms</a><a href="/delete-account">Delete my data</a></nav>
</footer>
</body>
</html>
