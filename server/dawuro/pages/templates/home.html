{% extends "base.html" %}
{% block title %}Report neighbourhood problems{% endblock %}
{% block content %}
<h1>See it. Report it.<br>Follow it together.</h1>
<p>Dawuro is a phone app for residents of Ghana. Share a photo, video or voice note of a problem in your area, and hear when something changes.</p>
<a class="button" href="dawuro://">Open Dawuro</a>
<p class="notice warning">Dawuro is not an emergency service. If someone is in danger, call 112.</p>
{% include "operator_contact.html" %}
{% endblock %}
