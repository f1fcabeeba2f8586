<h2>Who runs this service</h2>
<p>This service is run by <strong>{{ operator_name }}</strong>.
{% if operator_email %}
For a question or a complaint, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
{% endif %}
</p>
