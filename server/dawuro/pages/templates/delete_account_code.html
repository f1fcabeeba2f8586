{% extends "base.html" %}
{% block title %}Enter your code{% endblock %}
{% block content %}
<h1>Enter your code</h1>
{% if error and error.code == "code_limit_reached" %}
<p>If <strong>{{ contact }}</strong> got a code in the last 10 minutes, you can still use it.</p>
{% else %}
<p>If <strong>{{ contact }}</strong> has an account, we sent it a code. It works for 10 minutes.</p>
{% endif %}
<form method="post" action="/delete-account/confirm">
<input type="hidden" name="contact" value="{{ contact }}">
<label for="code">6-digit code</label>
<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required{% if error %} aria-describedby="error"{% endif %}{% if error and error.code == "invalid_code" %} aria-invalid="true"{% endif %}>
{% include "delete_account_error.html" %}
<p class="notice warning">You will lose your account, reports and comments. This cannot be undone.</p>
<button class="button danger">Delete my account and data</button>
<button class="button secondary" formaction="/delete-account" formnovalidate>Send a new code</button>
</form>
{% if "@" in contact %}
<p class="caption">No email? Look in spam. If your account has a mobile number, <a href="/delete-account">start again</a> with that.</p>
{% endif %}
{% endblock %}
