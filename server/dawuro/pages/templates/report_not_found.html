{% extends "not_found.html" %}

{% block title %}Report not available{% endblock %}

{% block message %}
<h1>This report is no longer available</h1>
<p>It may have been deleted or hidden, or the link may be incomplete.</p>
<p class="caption">Is it yours? A hidden report is still in the app, under My Reports.</p>
{% endblock %}
