{% extends "base.html" %}
{% block title %}Delete my data{% endblock %}
{% block content %}
<h1>Delete my data</h1>
<p>You do not need the app for this. We will send you a 6-digit code to check that the account is yours.</p>
<form method="post" action="/delete-account">
<label for="contact">Mobile number or email</label>
<input id="contact" name="contact" value="{{ contact }}" autocomplete="username" autocapitalize="none" spellcheck="false" required{% if error %} aria-describedby="error"{% endif %}{% if error and error.code == "validation_failed" %} aria-invalid="true"{% endif %}>
{% include "delete_account_error.html" %}
<button class="button">Send code</button>
</form>
<h2>What goes, and when</h2>
<ul>
<li><strong>At once:</strong> your reports, comments, photos, videos and voice notes are hidden, and you are signed out on every phone.</li>
<li><strong>After {{ purge_delay_days }} days:</strong> they are erased, with your name, number, email, area, confirmations, follows and alert settings.</li>
</ul>
{% include "operator_contact.html" %}
{% endblock %}
