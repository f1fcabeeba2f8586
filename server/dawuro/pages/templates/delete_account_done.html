{% extends "base.html" %}
{% block title %}Account deleted{% endblock %}
{% block content %}
<h1>Your account has been deleted</h1>
<p class="notice success">Your reports and comments are hidden now. All your data will be erased after {{ purge_delay_days }} days.</p>
<p>Thank you for speaking up for your neighbourhood. Once your data is erased, you are welcome to sign up again.</p>
{% endblock %}
